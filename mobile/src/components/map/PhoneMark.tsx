import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { extents } from '../../theme';
import { layerOf, STANCE_ANCHORS, type PlacedMark } from './map-model';
import { faceOf, MarkFace } from './MarkFace';

/** Long enough for the face's fonts to be drawn. Redrawing every marker on every frame makes the map stutter. */
const SETTLE_MS = 800;
/** Keeps the selection ring inside the picture. */
const EDGE = 4;

export function PhoneMark({ mark, onPress }: { mark: PlacedMark; onPress?: (id: string) => void }): ReactElement {
  const [settling, setSettling] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setSettling(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  // The picture holds the target and the words.
  const [paddingLeft, paddingTop] = [EDGE + Math.max(0, -mark.wordsLeft), EDGE + Math.max(0, -mark.wordsTop)];
  const width = paddingLeft + Math.max(extents.target, mark.wordsLeft + mark.wordsWidth) + EDGE;
  const height = paddingTop + extents.target + EDGE;
  const share = STANCE_ANCHORS[mark.stance];
  const [x, y] = [paddingLeft + share.x * extents.target, paddingTop + share.y * extents.target];
  return (
    <Marker
      coordinate={{ latitude: mark.at.lat, longitude: mark.at.lon }}
      anchor={{ x: x / width, y: y / height }}
      centerOffset={{ x: width / 2 - x, y: height / 2 - y }}
      zIndex={layerOf(mark)}
      tracksViewChanges={settling}
      stopPropagation
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={mark.label}
      onPress={() => onPress?.(mark.id)}
    >
      <View collapsable={false} style={{ width, height, paddingLeft, paddingTop }}>
        <MarkFace {...faceOf(mark)} />
      </View>
    </Marker>
  );
}
