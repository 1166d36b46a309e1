import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { TypingBox, type TypingBoxProps } from '../TypingBox';
import { FieldFrame, type BoundFieldProps } from './FieldFrame';

type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Omit<TypingBoxProps, 'value' | 'onChangeText' | 'ref'>;

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactElement {
  const { form, name, hint, grow, ...box } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <FieldFrame label={box.label} hint={hint} grow={grow} error={fieldState.error?.message}>
      <TypingBox
        onSubmitEditing={box.multiline ? undefined : () => form.submit()}
        {...box}
        ref={ref}
        value={value ?? ''}
        invalid={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={onChange}
      />
    </FieldFrame>
  );
}

export function EmailField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactElement {
  return <TextField icon="mail-outline" inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function SecretField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const reveal = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      tone="soft"
      label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={reveal}
      {...props}
    />
  );
}
