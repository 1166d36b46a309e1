import { strokePath } from '@fleet/domain/proof';
import { memo, useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { corners, gaps, lettering, sheetByLook, useLook } from '../../theme';
import { extendLine, PAPER, type InkLine } from './ink';

interface SignaturePaperProps {
  /** The part to capture: ink on white, and nothing else. */
  ref: Ref<View>;
  lines: readonly InkLine[];
  state: 'open' | 'faulty' | 'accepted';
  /** Must keep its identity while a finger is down. */
  onLine: (line: InkLine) => void;
}

// Only the line under the finger is drawn again on each move.
const FinishedLines = memo(function FinishedLines({ lines }: Pick<SignaturePaperProps, 'lines'>): ReactElement {
  return <Path d={lines.map(strokePath).join('')} />;
});

function penGesture(padWidth: number, onMove: (line: InkLine) => void, onLift: (line: InkLine) => void): PanGesture {
  let line: InkLine = [];
  const follow = (touch: { x: number; y: number }): void => onMove((line = extendLine(line, touch, padWidth)));
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(follow)
    .onUpdate(follow)
    .onFinalize(() => {
      if (line.length > 0) onLift(line);
      onMove((line = []));
    });
}

export function SignaturePaper({ ref, lines, state, onLine }: SignaturePaperProps): ReactElement {
  const { t } = useTranslation();
  const { paints } = useLook();
  const sheet = useSheet();
  const [padWidth, setPadWidth] = useState<number>(PAPER.width);
  const [wetLine, setWetLine] = useState<InkLine>([]);
  const open = state !== 'accepted';
  const pen = useMemo(() => penGesture(padWidth, setWetLine, onLine).enabled(open), [padWidth, onLine, open]);

  return (
    <View style={[sheet.frame, sheet[state]]}>
      <GestureDetector gesture={pen}>
        <View
          accessible
          role="img"
          aria-label={t('crew.signature.pad')}
          collapsable={false}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        >
          <View ref={ref} collapsable={false} style={sheet.paper}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${PAPER.width} ${PAPER.height}`}>
              <G fill="none" stroke={paints.paperInk} strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
                <FinishedLines lines={lines} />
                <Path d={strokePath(wetLine)} />
              </G>
            </Svg>
          </View>
          <View style={sheet.guide}>
            <Text style={sheet.hint}>{t(open ? 'crew.signature.hint' : 'crew.signature.accepted')}</Text>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useSheet = sheetByLook(({ paints, tones }) => ({
  frame: { borderWidth: 2, borderRadius: corners.panel, overflow: 'hidden' },
  open: { borderColor: paints.fieldEdge },
  faulty: { borderColor: tones.red.ink },
  accepted: { borderColor: tones.green.ink },
  paper: { aspectRatio: PAPER.width / PAPER.height, backgroundColor: paints.paper, pointerEvents: 'none' },
  guide: {
    position: 'absolute',
    left: gaps.wide,
    right: gaps.wide,
    bottom: gaps.snug,
    paddingTop: gaps.tight,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: paints.fieldEdge,
    pointerEvents: 'none',
  },
  hint: { ...lettering.note, color: paints.paperInk, opacity: 0.7, textAlign: 'center' },
}));
