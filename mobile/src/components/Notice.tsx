import type { ReactElement, ReactNode } from 'react';
import { corners, gaps, useLook, type Tone } from '../theme';
import { Button, type ButtonFace } from './Button';
import { Icon, type Glyph } from './Icon';
import { Column, Inline } from './Layout';
import { Words } from './Words';

const TONE_GLYPHS: Partial<Record<Tone, Glyph>> = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' };

interface NoticeProps {
  /** Nothing is drawn without a message. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Pick<ButtonFace, 'label' | 'onPress' | 'busy'>;
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'violet', icon, action, children }: NoticeProps): ReactElement | null {
  const backgroundColor = useLook().tones[tone].wash;
  if (!message) return null;
  return (
    <Inline
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live={tone === 'red' ? 'assertive' : 'polite'}
      align="flex-start"
      style={{ backgroundColor, padding: gaps.snug, borderRadius: corners.control }}
    >
      <Icon name={icon ?? TONE_GLYPHS[tone] ?? 'information-circle'} tone={tone} />
      <Column grow gap="hair">
        {title !== undefined && (
          <Words kind="strong" tone={tone}>
            {title}
          </Words>
        )}
        <Words tone={title === undefined ? tone : undefined}>{message}</Words>
        {action && (
          <Inline style={{ marginTop: gaps.hair }}>
            <Button {...action} kind="outline" small />
          </Inline>
        )}
        {children}
      </Column>
    </Inline>
  );
}
