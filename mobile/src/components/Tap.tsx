import type { KeyboardEvent, ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { extents } from '../theme';

interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const TARGET = { minHeight: extents.target, minWidth: extents.target };

/** A browser presses only a button on Space, though people expect it of switches, check boxes and tabs too. */
const PRESS_ON_SPACE = {
  onKeyDown: (event: KeyboardEvent<HTMLElement>): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** Whatever can be tapped: large enough for a thumb, and it shows the press. */
export function Tap({ style, role = 'button', ...pressable }: TapProps): ReactElement {
  return (
    <Pressable
      {...pressable}
      {...(role !== 'button' && PRESS_ON_SPACE)}
      role={role}
      style={({ pressed, hovered }) => [
        TARGET,
        style,
        hovered && { opacity: 0.94 },
        pressed && { opacity: 0.7 },
        pressable.disabled && !pressable['aria-busy'] && { opacity: 0.45 },
      ]}
    />
  );
}
