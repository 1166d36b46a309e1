import type { ReactElement } from 'react';
import { corners, gaps, sheetByLook } from '../theme';
import type { Choice } from './Chips';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { Words } from './Words';

interface SegmentsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches a page between two or three views. */
export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const sheet = useSheet();
  return (
    <Inline role="tablist" aria-label={label} gap="hair" style={sheet.strip}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tap
            key={choice.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(choice.value)}
            style={[sheet.segment, chosen && sheet.chosen]}
          >
            <Words kind="strong" tone={chosen ? 'violet' : 'soft'} centred>
              {choice.label}
            </Words>
          </Tap>
        );
      })}
    </Inline>
  );
}

const useSheet = sheetByLook(({ paints, tones, night }) => ({
  strip: { padding: gaps.hair, borderRadius: corners.panel, backgroundColor: paints.quiet },
  segment: { flex: 1, justifyContent: 'center', borderRadius: corners.control },
  chosen: { backgroundColor: night ? tones.violet.wash : paints.panel, boxShadow: paints.lift },
}));
