import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything tappable: big enough for a thumb, with a role, and dimmed while pressed. */
export function Tap({ className = '', role = 'button', ...rest }: PressableProps): ReactNode {
  return <Pressable role={role} className={`min-h-11 min-w-11 active:opacity-60 ${className}`} {...rest} />;
}
