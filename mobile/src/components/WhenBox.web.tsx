import type { ReactElement } from 'react';
import { corners, extents, lettering, useLook } from '../theme';
import type { WhenBoxProps } from './when-box-props';

/** The browser's own picker, which also takes typing. */
export function WhenBox({ mode, label, value, onChange, invalid }: WhenBoxProps): ReactElement {
  const { night, paints, tones } = useLook();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        height: extents.field,
        padding: '0 12px',
        borderRadius: corners.control,
        border: `1px solid ${invalid ? tones.red.ink : paints.fieldEdge}`,
        outlineColor: paints.fill,
        background: paints.panel,
        color: paints.ink,
        colorScheme: night ? 'dark' : 'light',
        fontFamily: lettering.typed.fontFamily,
        fontSize: lettering.typed.fontSize,
      }}
    />
  );
}
