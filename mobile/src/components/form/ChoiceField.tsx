import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Choice } from '../Chips';
import type { Glyph } from '../Icon';
import { PickerBox } from '../PickerBox';
import { PickerSheet, type PickerSheetProps } from '../PickerSheet';
import { FieldFrame, type BoundFieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  choices: readonly Choice<string | null>[];
}

/** A few choices, all in view. */
export function ChoiceField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>): ReactElement {
  const { form, name, choices, ...frame } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Chips wrap label={frame.label} choices={choices} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

interface PickerFieldProps<Values extends FieldValues, Output>
  extends ChoiceFieldProps<Values, Output>, Pick<PickerSheetProps<string | null>, 'search' | 'ending'> {
  icon?: Glyph;
  disabled?: boolean;
  /** Words the first value, where it may be missing from the choices. */
  firstLabel?: string;
}

/** Many choices, in a searchable sheet. */
export function PickerField<Values extends FieldValues, Output>(props: PickerFieldProps<Values, Output>): ReactElement {
  const { form, name, label, hint, grow, icon, disabled, firstLabel, ...picker } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  // A search on the server can take the chosen one out of the list.
  const [lastChosen, setLastChosen] = useState<Choice<string | null>>();
  const find = (wanted: unknown): Choice<string | null> | undefined =>
    [...picker.choices, lastChosen].find((choice) => choice?.value === wanted);
  const shown = find(value)?.label ?? (value ? firstLabel : undefined);
  const choose = (chosen: string | null): void => {
    setLastChosen(find(chosen));
    onChange(chosen);
  };
  return (
    <FieldFrame label={label} hint={hint} grow={grow} error={fieldState.error?.message}>
      <PickerBox
        ref={ref}
        label={label}
        shown={shown}
        icon={icon}
        disabled={disabled}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet {...picker} title={label} value={value} onChoose={choose} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}
