import { fromIso, SECOND } from '@fleet/domain/time';
import type { CrewTrail } from '@fleet/domain/wire/tracking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Inline, ProgressBar, Words } from '../../components';
import { useSay, useSpokenLanguage } from '../../locales';
import { useFormats } from '../format';
import { CREW_LOOKS } from './crew-look';
import { CrewToken } from './CrewToken';

const GAPS_AT_FIRST = 4;

export function CoverageCard({ trail }: { trail: CrewTrail }): ReactElement {
  const { name, role, fixes, gaps, coveragePct } = trail;
  const { t } = useTranslation();
  const [say, language, formats] = [useSay(), useSpokenLanguage(), useFormats()];
  const [allGaps, setAllGaps] = useState(false);
  const { tone } = CREW_LOOKS[role].trail;
  const suspects = fixes.filter(({ suspect }) => suspect).length;
  const coverage =
    coveragePct === null
      ? t('map.history.noTime')
      : t('map.history.tracked', { percent: coveragePct.toLocaleString(language) });
  return (
    <Card testID={`coverage-${role}`}>
      <Inline gap="snug">
        <CrewToken role={role} tone={tone} />
        <Column grow style={{ gap: 0 }}>
          <Words kind="strong">{name}</Words>
          <Inline spread wrap>
            <Words kind="note" tone="soft">
              {say({ key: `role.${role}` })}
            </Words>
            <Words kind="label">{coverage}</Words>
          </Inline>
        </Column>
      </Inline>
      {coveragePct !== null && <ProgressBar label={`${name}: ${coverage}`} share={coveragePct / 100} tone={tone} />}
      {coveragePct !== null && gaps.length === 0 && (
        <Words kind="note" tone="soft">
          {t('map.history.noGaps')}
        </Words>
      )}
      {gaps.slice(0, allGaps ? undefined : GAPS_AT_FIRST).map(({ from, to }) => (
        <Words key={from} kind="label" tone="amber">
          {t('map.history.gap', {
            from: formats.time(from),
            to: formats.time(to),
            duration: formats.duration((fromIso(to) - fromIso(from)) / SECOND),
          })}
        </Words>
      ))}
      {!allGaps && gaps.length > GAPS_AT_FIRST && (
        <Button
          kind="link"
          label={t('map.history.moreGaps', { count: gaps.length })}
          onPress={() => setAllGaps(true)}
        />
      )}
      {suspects > 0 && (
        <Words kind="note" tone="soft">
          {t('map.history.suspect', { count: suspects })}
        </Words>
      )}
    </Card>
  );
}
