import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, IconSquare, Inline, Pill, Words, type Glyph } from '../../components';
import { gaps, type Tone } from '../../theme';

interface FleetCardProps {
  name: string;
  detail: string;
  icon: Glyph;
  tone: Tone;
  active: boolean;
  pills?: ReactNode;
  onPress: () => void;
}

export function FleetCard({ name, detail, icon, tone, active, pills, onPress }: FleetCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={{ paddingVertical: gaps.snug }}>
      <Inline gap="snug">
        <IconSquare name={icon} tone={active ? tone : 'grey'} />
        <Column grow gap="hair">
          <Inline wrap>
            <Words kind="strong" style={{ flexShrink: 1 }}>
              {name}
            </Words>
            {pills}
            {!active && <Pill label={t('fleet.inactive')} icon="remove-circle-outline" />}
          </Inline>
          <Words kind="note" tone="soft">
            {detail}
          </Words>
        </Column>
        <Icon name="chevron-forward" size={18} tone="soft" />
      </Inline>
    </Card>
  );
}
