import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, gaps, sheetByLook, useLook, type Tone } from '../theme';
import { Inline } from './Layout';
import { Words } from './Words';

export interface HistoryEntry {
  title: string;
  /** Who and when. */
  detail: string;
  tone?: Tone;
}

export function History({ entries }: { entries: readonly HistoryEntry[] }): ReactElement {
  const sheet = useSheet();
  const { tones } = useLook();
  return (
    <View role="list">
      {entries.map(({ title, detail, tone = 'violet' }, index) => {
        const followed = index < entries.length - 1;
        return (
          <Inline key={index} role="listitem" gap="snug" align="stretch">
            <View style={sheet.rail}>
              <View style={[sheet.dot, { backgroundColor: tones[tone].ink }]} />
              {followed && <View style={sheet.thread} />}
            </View>
            <View style={[sheet.words, followed && sheet.spaced]}>
              <Words>{title}</Words>
              <Words kind="note" tone="soft">
                {detail}
              </Words>
            </View>
          </Inline>
        );
      })}
    </View>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  rail: { alignItems: 'center', gap: gaps.hair, paddingTop: 6 },
  dot: { width: 10, height: 10, borderRadius: corners.round },
  thread: { flex: 1, width: 2, backgroundColor: paints.hairline },
  words: { flex: 1, minWidth: 0 },
  spaced: { paddingBottom: gaps.snug },
}));
