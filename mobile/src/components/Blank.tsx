import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { corners, extents, gaps, useLook, type Tone } from '../theme';
import { Button, type ButtonFace } from './Button';
import { Card } from './Card';
import { IconSquare, type Glyph } from './Icon';
import { Column } from './Layout';
import { Words } from './Words';

interface BlankProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message: string;
  tone?: Tone;
  action?: Pick<ButtonFace, 'label' | 'onPress' | 'busy' | 'icon'>;
  children?: ReactNode;
}

/** Stands where content would be. */
export function Blank({ icon, title, message, tone, action, children }: BlankProps): ReactElement {
  return (
    <Card style={{ alignItems: 'center', gap: gaps.snug, padding: gaps.wide, borderRadius: corners.dialog }}>
      <IconSquare name={icon} tone={tone} size={96} />
      <Words kind="heading" centred>
        {title}
      </Words>
      <Words tone="soft" centred style={{ maxWidth: extents.dialog }}>
        {message}
      </Words>
      {action && <Button {...action} small />}
      {children}
    </Card>
  );
}

interface LoadFailedProps {
  message: string;
  onRetry: () => void;
  busy?: boolean;
}

export function LoadFailed({ message, onRetry, busy }: LoadFailedProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry, busy, icon: 'refresh' } as const;
  return (
    <Blank icon="cloud-offline-outline" tone="red" title={t('common.loadFailed')} message={message} action={action} />
  );
}

export function LoadingBlocks({ count = 3, height = 96 }: { count?: number; height?: number }): ReactElement {
  const { t } = useTranslation();
  const block = { height, borderRadius: corners.panel, backgroundColor: useLook().paints.quiet };
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={block} />
      ))}
    </Column>
  );
}
