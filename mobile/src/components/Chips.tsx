import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { corners, gaps, sheetByLook } from '../theme';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { Words } from './Words';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface ChipsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps onto more lines, in place of scrolling sideways. */
  wrap?: boolean;
}

export function Chips<Value>({ label, choices, value, onChange, wrap }: ChipsProps<Value>): ReactElement {
  const sheet = useSheet();
  const group = (
    <Inline role="radiogroup" aria-label={label} wrap={wrap}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tap
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[sheet.chip, chosen && sheet.chosen]}
          >
            <Words kind="label" tone={chosen ? 'onFill' : undefined} centred>
              {choice.label}
            </Words>
          </Tap>
        );
      })}
    </Inline>
  );
  if (wrap) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={sheet.strip}
      contentContainerStyle={sheet.stripContent}
    >
      {group}
    </ScrollView>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  // It runs into the page's margins, so that a chip is cut by the edge of the screen.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gaps.gutter },
  stripContent: { paddingHorizontal: gaps.gutter },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: gaps.gutter,
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: paints.hairline,
    backgroundColor: paints.panel,
  },
  chosen: { backgroundColor: paints.fill, borderColor: paints.fill },
}));
