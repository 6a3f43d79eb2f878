import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import type { TextStyle } from 'react-native';

export const FONT_STYLES: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-Bold' },
};

/** A phone caps text growth itself, by `maxFontSizeMultiplier`. */
export const cappedSize: (points: number, multiplier: number) => TextStyle | null = () => null;

/** True once text can be drawn; if the font fails to load, the system's stands in. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    'Pretendard-Regular': regular,
    'Pretendard-Bold': bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
