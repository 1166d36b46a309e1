import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLook, type Tone } from '../theme';
import { useInk, type WordsProps } from './Words';

export type Glyph = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: Glyph;
  size?: number;
  tone?: WordsProps['tone'];
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ name, size = 20, tone }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={useInk(tone)} />
    </View>
  );
}

export function IconSquare({ name, size = 40, tone = 'violet' }: IconProps & { tone?: Tone }): ReactElement {
  const backgroundColor = useLook().tones[tone].wash;
  const square = { width: size, height: size, borderRadius: size * 0.3, backgroundColor };
  return (
    <View style={[square, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
