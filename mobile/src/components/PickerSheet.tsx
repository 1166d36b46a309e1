import { plainText } from '@fleet/domain/plain-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { gaps } from '../theme';
import type { Choice } from './Chips';
import { OptionRow } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Words } from './Words';

const MOST_WITHOUT_SEARCH = 7;

export interface PickerSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChoose: (value: Value) => void;
  onClose: () => void;
  /** For a list that the server searches. Otherwise the choices are searched here. */
  search?: { value: string; onChange: (typed: string) => void };
  /** Drawn with the last choice, or alone if there is none: more on its way, a failure, or how to add one. */
  ending?: ReactNode;
}

/** Without case, accents or separators, so that "sao paulo" finds "America/São_Paulo". */
const folded = (text: string): string => plainText(text).replace(/[\s_/-]/g, '');

/** Open for as long as it is mounted. */
export function PickerSheet<Value>(props: PickerSheetProps<Value>): ReactElement {
  const { title, choices, value, onChoose, onClose, search, ending } = props;
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const searchable = search !== undefined || choices.length > MOST_WITHOUT_SEARCH;
  const wanted = folded(typed);
  const matches = choices.filter(({ label, hint = '' }) => folded(label + hint).includes(wanted));
  const option = (choice: Choice<Value>): ReactElement => (
    <OptionRow
      key={String(choice.value)}
      label={choice.label}
      hint={choice.hint}
      chosen={choice.value === value}
      onPress={() => {
        onChoose(choice.value);
        onClose();
      }}
    />
  );
  const end = (
    <View style={{ padding: gaps.gutter }}>
      {ending ?? (matches.length === 0 && <Words tone="soft">{t('common.noMatches')}</Words>)}
    </View>
  );

  return (
    <Sheet open title={title} onClose={onClose} fill={searchable}>
      {searchable ? (
        <>
          <View style={{ paddingHorizontal: gaps.gutter }}>
            <SearchBox label={t('common.search')} {...(search ?? { value: typed, onChange: setTyped })} />
          </View>
          <FlatList
            data={matches}
            keyExtractor={(choice) => String(choice.value)}
            renderItem={({ item, index }) => (
              <>
                {option(item)}
                {index + 1 === matches.length && end}
              </>
            )}
            initialNumToRender={15}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={end}
          />
        </>
      ) : (
        <View style={{ marginHorizontal: -gaps.gutter }}>{matches.length > 0 ? matches.map(option) : end}</View>
      )}
    </Sheet>
  );
}
