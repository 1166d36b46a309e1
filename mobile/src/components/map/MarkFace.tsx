import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { corners, extents, gaps, lettering, useLook } from '../../theme';
import type { PlacedMark } from './map-model';

type FaceProps = Omit<PlacedMark, 'id' | 'at' | 'label'>;

/** Plain values only, so that a mark which merely moves is not drawn again. */
export const faceOf = ({ id: _id, at: _at, label: _label, ...face }: PlacedMark): FaceProps => face;

/** One drawing of a mark for every platform. It fills the target, and its words hang outside. */
export const MarkFace = memo(function MarkFace(face: FaceProps): ReactElement {
  const { shape, stance, tone, icon, glyph, caption, badge, badgeTone = tone, selected } = face;
  const { paints, tones } = useLook();
  const { ink, wash } = tones[tone];
  const room = { left: face.wordsLeft, top: face.wordsTop, width: face.wordsWidth };
  const hollow = shape === 'dot' || shape === 'group';
  const content = { color: hollow ? ink : paints.panel };
  const body = {
    backgroundColor: hollow ? wash : ink,
    borderColor: hollow ? ink : paints.panel,
    boxShadow: selected ? `0 0 0 3px ${paints.ink}` : paints.lift,
  };
  return (
    <View style={[sheet.target, stanceSheet[stance]]}>
      <View style={[sheet.body, shapeSheet[shape], tipSheet[stance], body]}>
        <View style={stance === 'above' && sheet.upright}>
          {glyph === undefined ? (
            <Ionicons name={icon ?? 'ellipse'} size={icon && shape !== 'dot' ? 18 : 13} {...content} />
          ) : (
            <Text allowFontScaling={false} style={[shape === 'group' ? lettering.strong : lettering.tag, content]}>
              {glyph}
            </Text>
          )}
        </View>
      </View>
      {caption || badge ? (
        <View style={[sheet.words, room, hugSheet[face.wordsHug], room.top < 0 && sheet.overhead]}>
          {caption ? (
            <Text
              numberOfLines={1}
              allowFontScaling={false}
              style={[sheet.word, { color: paints.ink, backgroundColor: paints.panel, borderColor: paints.hairline }]}
            >
              {caption}
            </Text>
          ) : null}
          {badge ? <MarkBadge text={badge} tone={badgeTone} /> : null}
        </View>
      ) : null}
    </View>
  );
});

function MarkBadge({ text, tone }: { text: string; tone: PlacedMark['tone'] }): ReactElement {
  const { ink, wash } = useLook().tones[tone];
  const paint = { color: ink, backgroundColor: wash, borderColor: ink };
  return (
    <Text numberOfLines={1} allowFontScaling={false} style={[sheet.word, paint]}>
      {text}
    </Text>
  );
}

const sheet = StyleSheet.create({
  target: { width: extents.target, height: extents.target },
  body: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  upright: { transform: [{ rotate: '-45deg' }] },
  words: {
    position: 'absolute',
    height: extents.target,
    justifyContent: 'center',
    gap: 2,
    pointerEvents: 'none',
  },
  overhead: { justifyContent: 'flex-end' },
  word: {
    ...lettering.tag,
    maxWidth: '100%',
    paddingHorizontal: gaps.tight - 2,
    borderRadius: 7,
    borderWidth: 1,
    overflow: 'hidden',
  },
});

const hugSheet = StyleSheet.create({ left: { alignItems: 'flex-start' }, right: { alignItems: 'flex-end' } });

const shapeSheet = StyleSheet.create({
  square: { width: 38, height: 38, borderRadius: 8 },
  round: { width: 38, height: 38, borderRadius: 19 },
  pin: { width: 34, height: 34, borderRadius: 17 },
  dot: { minWidth: 26, height: 26, paddingHorizontal: 2, borderRadius: corners.round },
  group: { minWidth: 40, height: 40, paddingHorizontal: 2, borderRadius: corners.round },
});

const stanceSheet = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  above: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 6 },
  left: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  right: { alignItems: 'flex-start', justifyContent: 'flex-end' },
});

/** The sharp corner rests on the point. */
const tipSheet = StyleSheet.create({
  centre: {},
  above: { borderBottomRightRadius: 2, transform: [{ rotate: '45deg' }] },
  left: { borderBottomRightRadius: 1 },
  right: { borderBottomLeftRadius: 1 },
});
