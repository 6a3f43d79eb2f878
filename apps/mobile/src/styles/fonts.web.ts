import { StyleSheet, type TextStyle } from 'react-native';

const face = {
  fontFamily: '"Pretendard Variable", sans-serif',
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

/** The page's stylesheet loads the font. */
export const useBundledFonts = (): boolean => true;
