import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { TypingBox } from './TypingBox';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (typed: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TypingBox
      label={label}
      placeholder={label}
      icon="search-outline"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" tone="soft" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
