import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { View } from 'react-native';
import { Column } from '../Layout';
import { Words } from '../Words';
import { bringIntoView } from './bring-into-view';

export interface BoundFieldProps<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output>; submit: () => void };
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
  children: ReactNode;
}

/** A label over a control, and its error or hint under it. */
export function FieldFrame({ label, hint, error, grow, children }: FieldFrameProps): ReactElement {
  const frame = useRef<View>(null);
  useEffect(() => {
    if (error) bringIntoView(frame.current);
  }, [error]);
  return (
    <Column ref={frame} gap="hair" grow={grow}>
      <Words kind="label">{label}</Words>
      {children}
      {error ? (
        <Words kind="label" tone="red" role="alert" aria-live="polite">
          {error}
        </Words>
      ) : null}
      {hint && !error ? (
        <Words kind="note" tone="soft">
          {hint}
        </Words>
      ) : null}
    </Column>
  );
}
