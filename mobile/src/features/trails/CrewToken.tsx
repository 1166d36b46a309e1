import type { CrewRole } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components';
import { useLook, type Tone } from '../../theme';
import { CREW_LOOKS } from './crew-look';

/** A person's map mark, repeated beside their name. */
export function CrewToken({ role, tone, size = 36 }: { role: CrewRole; tone: Tone; size?: number }): ReactElement {
  const { shape, icon } = CREW_LOOKS[role];
  const { ink, wash } = useLook().tones[tone];
  const outline = { width: size, height: size, borderRadius: shape === 'round' ? size / 2 : size / 5, borderWidth: 1 };
  return (
    <View
      style={[outline, { borderColor: ink, backgroundColor: wash, alignItems: 'center', justifyContent: 'center' }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}
