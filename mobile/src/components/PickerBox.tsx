import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { gaps } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { useBoxSheet } from './TypingBox';
import { Words } from './Words';

interface PickerBoxProps {
  label: string;
  shown: string | undefined;
  onPress: () => void;
  icon?: Glyph;
  invalid?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({ label, shown, icon, invalid, ...tap }: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useBoxSheet();
  return (
    <Tap
      {...tap}
      aria-label={shown ? `${label}: ${shown}` : label}
      style={[sheet.box, invalid && sheet.invalid, { paddingRight: gaps.snug }]}
    >
      {icon && <Icon name={icon} tone="violet" />}
      <Words kind="typed" tone={shown ? undefined : 'soft'} numberOfLines={1} style={{ flex: 1 }}>
        {shown || t('common.choose')}
      </Words>
      <Icon name="chevron-down" size={18} tone="soft" />
    </Tap>
  );
}
