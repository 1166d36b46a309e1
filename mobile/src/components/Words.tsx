import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { lettering, useLook, type Lettering, type Tone } from '../theme';

export interface WordsProps extends TextProps {
  kind?: Lettering;
  tone?: Tone | 'soft' | 'onFill';
  centred?: boolean;
}

export function Words({ kind = 'plain', tone, centred, style, ...text }: WordsProps): ReactElement {
  const color = useInk(tone);
  // Without minWidth, a browser lets one long word push its neighbours out of their row.
  return (
    <Text {...text} style={[lettering[kind], { color, minWidth: 0 }, centred && { textAlign: 'center' }, style]} />
  );
}

export function useInk(tone: WordsProps['tone']): string {
  const { paints, tones } = useLook();
  if (tone === undefined) return paints.ink;
  if (tone === 'soft') return paints.softInk;
  return tone === 'onFill' ? paints.onFill : tones[tone].ink;
}
