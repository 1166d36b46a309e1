import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { WhenBoxProps } from '../when-box-props';
import { WhenBox } from '../WhenBox';
import { FieldFrame, type BoundFieldProps } from './FieldFrame';

export function WhenField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & Pick<WhenBoxProps, 'mode'>,
): ReactElement {
  const { form, name, mode, ...frame } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <WhenBox
        mode={mode}
        label={frame.label}
        value={field.value ?? ''}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
