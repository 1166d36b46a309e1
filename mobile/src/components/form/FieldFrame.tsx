import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Column } from '../Layout';
import { Words } from '../Words';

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
  return (
    <Column gap="hair" grow={grow}>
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
