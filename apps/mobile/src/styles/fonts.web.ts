import { StyleSheet, type TextStyle } from 'react-native';

const face = {
  fontFamily: '"Pretendard Common", "Pretendard Whole", sans-serif',
  wordBreak: 'keep-all',
  overflowWrap: 'anywhere',
};

export const FONT_STYLES: Record<'regular' | 'bold', TextStyle> = StyleSheet.create({
  regular: { ...face, fontWeight: '400' },
  bold: { ...face, fontWeight: '700' },
});

/** What `maxFontSizeMultiplier` does on a phone. */
export const cappedSize = (points: number, multiplier: number): object => ({
  fontSize: `min(${points / 16}rem, ${points * multiplier}px)`,
  lineHeight: '1.5',
});

// The page's stylesheet declares the fonts. Asked for now, they are ready before any text is laid out.
for (const font of ['400 1em "Pretendard Common"', '700 1em "Pretendard Common"', '1em ionicons'])
  document.fonts.load(font).catch(() => undefined);

export const useBundledFonts = (): boolean => true;
