import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, useLook, type Tone } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Words } from './Words';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({ label, share, tone = 'violet' }: ProgressBarProps): ReactElement {
  const { paints, tones } = useLook();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  const bar = { height: 8, borderRadius: corners.round };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: paints.hairline }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

interface ProgressPanelProps extends Omit<ProgressBarProps, 'share'> {
  steps: readonly string[];
  /** How many of the steps are behind. */
  reached: number;
}

export function ProgressPanel({ label, steps, reached, tone = 'violet' }: ProgressPanelProps): ReactElement {
  return (
    <Card kind="quiet" caption={label}>
      <ProgressBar label={label} share={reached / steps.length} tone={tone} />
      <Inline gap="hair" align="flex-start">
        {steps.map((step, index) => {
          const passed = index < reached;
          return (
            <Column key={step} grow gap="hair" style={{ alignItems: 'center' }}>
              <Icon name={passed ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={passed ? tone : 'soft'} />
              <Words kind="tag" tone={passed ? undefined : 'soft'} centred>
                {step}
              </Words>
            </Column>
          );
        })}
      </Inline>
    </Card>
  );
}
