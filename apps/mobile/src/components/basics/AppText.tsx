import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { cappedSize, FONT_STYLES } from '../../styles/fonts';
import { COLOURS, TEXT_SIZES } from '../../styles/tokens';

const SIZES = {
  caption: 'text-caption',
  small: 'text-small',
  body: 'text-body',
  card: 'text-card',
  page: 'text-page',
};

interface AppTextProps extends TextProps {
  size?: keyof typeof SIZES;
  bold?: boolean;
  colour?: string;
}

/** All text goes through here, so that Korean wraps between words and scales with the system's setting. */
export function AppText({
  size = 'body',
  bold,
  colour = COLOURS.ink,
  className = '',
  style,
  ...rest
}: AppTextProps): ReactNode {
  const cap = rest.maxFontSizeMultiplier ? cappedSize(TEXT_SIZES[size], rest.maxFontSizeMultiplier) : null;
  return (
    <Text
      className={`${SIZES[size]} ${className}`}
      style={[FONT_STYLES[bold ? 'bold' : 'regular'], { color: colour }, cap, style]}
      lineBreakStrategyIOS="hangul-word"
      textBreakStrategy="highQuality"
      {...rest}
    />
  );
}

export const Heading = (props: AppTextProps): ReactNode => (
  <AppText role="heading" size="card" bold {...props} />
);
export const SoftText = (props: AppTextProps): ReactNode => (
  <AppText size="small" colour={COLOURS.soft} {...props} />
);
export const Eyebrow = (props: AppTextProps): ReactNode => (
  <AppText size="caption" bold colour={COLOURS.mint.text} {...props} />
);

export const ErrorText = ({ children }: { children?: string | null }): ReactNode =>
  children ? (
    <AppText role="alert" size="small" colour={COLOURS.alert.text}>
      {children}
    </AppText>
  ) : null;
