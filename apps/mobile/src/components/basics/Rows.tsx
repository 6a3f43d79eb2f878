import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLOURS } from '../../styles/tokens';
import { AppText, SoftText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface RowText {
  label: string;
  detail?: string;
}

function RowLabel({ label, detail }: RowText): ReactNode {
  return (
    <View className="flex-1">
      <AppText>{label}</AppText>
      {detail ? <SoftText>{detail}</SoftText> : null}
    </View>
  );
}

interface LinkRowProps extends RowText {
  onPress(): void;
  icon?: IconName;
  /** Drawn in place of the icon. */
  picture?: ReactNode;
  endIcon?: IconName | null;
  disabled?: boolean;
}

export function LinkRow({
  onPress,
  icon,
  picture,
  endIcon = 'chevron-forward',
  disabled,
  ...text
}: LinkRowProps): ReactNode {
  return (
    <Tap
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 py-1 ${disabled ? 'opacity-40' : ''}`}
    >
      {picture ?? (icon && <Icon name={icon} size={22} colour={COLOURS.mint.text} />)}
      <RowLabel {...text} />
      {endIcon && <Icon name={endIcon} size={18} colour={COLOURS.soft} />}
    </Tap>
  );
}

interface ToggleProps extends RowText {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function CheckRow({ isOn, onChange, ...text }: ToggleProps): ReactNode {
  return (
    <Tap role="checkbox" aria-checked={isOn} onPress={() => onChange(!isOn)} className="flex-row gap-3 py-2">
      <Icon
        name={isOn ? 'checkbox' : 'square-outline'}
        size={24}
        colour={isOn ? COLOURS.main : COLOURS.soft}
      />
      <RowLabel {...text} />
    </Tap>
  );
}

/** The whole row is the switch, which gives a thumb more than the platform's small control does. */
export function SwitchRow({ isOn, onChange, ...text }: ToggleProps): ReactNode {
  return (
    <Tap
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3 py-1"
    >
      <RowLabel {...text} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${isOn ? 'items-end bg-main' : 'items-start bg-soft'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tap>
  );
}
