import { describeAttempt } from '@fleet/domain/check-in';
import { describeTestimony, type WitnessVerdict } from '@fleet/domain/check-in-evidence';
import type { CheckIn } from '@fleet/domain/wire/evidence';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Inline, Pill, Words, type Glyph } from '../../components';
import { useSay } from '../../locales';
import type { Tone } from '../../theme';
import { useFormats } from '../format';
import { attemptTone } from './attempt-tone';

const WITNESS_TONES: Record<WitnessVerdict, Tone> = { confirmed: 'green', apart: 'amber', unknown: 'grey' };

function Finding({ icon, tone, text }: { icon: Glyph; tone: Tone; text: string }): ReactElement {
  return (
    <Inline align="flex-start">
      <Icon name={icon} size={18} tone={tone} />
      <Column grow>
        <Words kind="label" tone={tone}>
          {text}
        </Words>
      </Column>
    </Inline>
  );
}

interface AttemptCardProps {
  attempt: CheckIn;
  /** As on the map. */
  number: number;
  children?: ReactNode;
}

export function AttemptCard({ attempt, number, children }: AttemptCardProps): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const who = t('deliveryRecord.attempts.by', { name: attempt.userName, role: say({ key: `role.${attempt.role}` }) });
  const accuracy = t('deliveryRecord.attempts.accuracy', { metres: Math.ceil(attempt.accuracyM) });
  return (
    <Card>
      <Inline spread wrap>
        <Pill tone={attemptTone(attempt)} label={t('deliveryRecord.attempts.numbered', { number })} />
        <Words kind="note" tone="soft">
          {useFormats().stamp(attempt.at)}
        </Words>
      </Inline>
      <Words kind="strong">{say(describeAttempt(attempt))}</Words>
      <Words kind="note" tone="soft">{`${who} · ${accuracy}`}</Words>
      <Finding
        icon="people-outline"
        tone={WITNESS_TONES[attempt.witness]}
        text={say(describeTestimony(attempt.role, attempt))}
      />
      {attempt.flags.map((flag) => (
        <Finding key={flag} icon="flag-outline" tone="amber" text={say({ key: `flag.${flag}` })} />
      ))}
      {children}
    </Card>
  );
}
