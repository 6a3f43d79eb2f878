import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLOURS, type Hue } from '../../styles/tokens';

export type IconName = keyof typeof GLYPHS;

// The font loads with the app's others, so no icon waits for it or is drawn twice.
const { glyph } = StyleSheet.create({
  glyph: { fontFamily: 'ionicons', flexShrink: 0, includeFontPadding: false },
});

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  colour = COLOURS.ink,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className="web:select-none"
      style={[glyph, { color: colour, fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
});

export const IconTile = memo(function IconTile({ name, hue }: { name: IconName; hue: Hue }): ReactNode {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-control"
      style={{ backgroundColor: hue.tint }}
    >
      <Icon name={name} size={22} colour={hue.text} />
    </View>
  );
});
