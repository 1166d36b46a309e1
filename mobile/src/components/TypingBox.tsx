import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { corners, extents, gaps, lettering, sheetByLook, useLook } from '../theme';
import { Icon, type Glyph } from './Icon';

export interface TypingBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: Glyph;
  invalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TypingBox({ label, icon, invalid, trailing, onBlur, onFocus, ...input }: TypingBoxProps): ReactElement {
  const sheet = useBoxSheet();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        sheet.box,
        focused && sheet.focused,
        invalid && sheet.invalid,
        focused && invalid && sheet.focusedInvalid,
      ]}
    >
      {icon && <Icon name={icon} tone="violet" />}
      <TextInput
        {...input}
        aria-label={label}
        // iOS lifts a field of several lines above the keyboard only if it grows instead of scrolling.
        scrollEnabled={!input.multiline}
        aria-invalid={invalid}
        placeholderTextColor={useLook().paints.softInk}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[sheet.input, !trailing && sheet.alone, input.multiline && sheet.tall]}
      />
      {trailing}
    </View>
  );
}

/** The outline that every kind of field shares. */
export const useBoxSheet = sheetByLook(({ paints, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: extents.field,
    paddingLeft: 14,
    paddingRight: gaps.hair,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: paints.fieldEdge,
    backgroundColor: paints.panel,
  },
  focused: { borderColor: paints.fill, boxShadow: `inset 0 0 0 1px ${paints.fill}` },
  invalid: { borderColor: tones.red.ink },
  focusedInvalid: { boxShadow: `inset 0 0 0 1px ${tones.red.ink}` },
  input: {
    ...lettering.typed,
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    color: paints.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  alone: { marginRight: gaps.tight },
  tall: { minHeight: 96, textAlignVertical: 'top' },
}));
