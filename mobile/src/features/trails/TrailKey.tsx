import type { CrewRole } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Inline, Words } from '../../components';
import { strokeOf, type MapLine } from '../../components/map/map-model';
import { useSay } from '../../locales';
import { corners, useLook } from '../../theme';
import { CREW_LOOKS } from './crew-look';

function LineSample({
  label,
  line,
}: {
  label: string;
  line: Pick<MapLine, 'tone' | 'broad' | 'dashed'>;
}): ReactElement {
  const { width: height, opacity } = strokeOf(line);
  const dash = {
    flex: 1,
    height,
    opacity,
    borderRadius: corners.round,
    backgroundColor: useLook().tones[line.tone].ink,
  };
  return (
    <Inline>
      <Inline gap="hair" style={{ width: 26 }}>
        {(line.dashed ? [0, 1, 2] : [0]).map((index) => (
          <View key={index} style={dash} />
        ))}
      </Inline>
      <Words kind="note" tone="soft">
        {label}
      </Words>
    </Inline>
  );
}

export function TrailKey({ roles }: { roles: CrewRole[] }): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  return (
    <Inline wrap gap="gutter">
      {[...new Set(roles)].map((role) => (
        <LineSample key={role} label={say({ key: `role.${role}` })} line={CREW_LOOKS[role].trail} />
      ))}
      <LineSample label={t('map.history.gapKey')} line={{ tone: 'grey', dashed: true }} />
    </Inline>
  );
}
