import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLOURS, type Hue } from '../../styles/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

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
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={colour} />
    </View>
  );
});

export function IconTile({ name, hue }: { name: IconName; hue: Hue }): ReactNode {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-control"
      style={{ backgroundColor: hue.tint }}
    >
      <Icon name={name} size={22} colour={hue.text} />
    </View>
  );
}
