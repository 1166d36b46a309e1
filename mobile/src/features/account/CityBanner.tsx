import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { corners, useLook } from '../../theme';
import { vanMark } from '../../theme/van-mark';

const FAR_ROOFS =
  'M0 150V92h30V70h34v34h22V54l22-14 22 14v58h30V82h44v26h40V60h36v40h26V74h40V48h30v52h28V80h46v24h30v46z';
const NEAR_ROOFS =
  'M0 150v-34h44V96h42v54zM96 150v-28l22-16 22 16v28zM338 150v-40l34-24 34 24v40zM416 150v-44h40v18h24v26z';
const LIT_WINDOWS =
  'M54 106h8v9h-8zM69 106h8v9h-8zM54 123h8v9h-8zM69 123h8v9h-8zM113 124h10v10h-10zM364 122h16v28h-16zM425 116h8v9h-8zM440 116h8v9h-8z';
const CLOUDS =
  'M40 44a10 10 0 0 1 6-18 14 14 0 0 1 26-3 11 11 0 0 1 10 21zM404 40a8 8 0 0 1 5-15 12 12 0 0 1 22-2 9 9 0 0 1 8 17z';

/** A van on its way across town to a pin. */
export function CityBanner(): ReactElement {
  const { paints } = useLook();
  const rounded = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden style={{ aspectRatio: 480 / 190, borderRadius: corners.dialog, overflow: 'hidden' }}>
      <Svg width="100%" height="100%" viewBox="0 0 480 190" preserveAspectRatio="xMidYMid slice">
        <Rect width={480} height={190} fill={paints.sceneSky} />
        <Path d={CLOUDS} fill={paints.sceneCloud} />
        <Path d={FAR_ROOFS} fill={paints.sceneFar} />
        <Path d={NEAR_ROOFS} fill={paints.sceneNear} />
        <Path d={LIT_WINDOWS} fill={paints.sceneSky} />
        <Rect y={150} width={480} height={40} fill={paints.sceneRoad} />
        <Path d="M8 178h472" stroke={paints.sceneCloud} strokeWidth={3} strokeDasharray="22 16" {...rounded} />
        <Path d="M262 78c14-40 56-48 92-30" stroke={paints.fill} strokeWidth={3} strokeDasharray="1 8" {...rounded} />
        <Path d="M372 80c-10-12-16-20-16-29a16 16 0 0 1 32 0c0 9-6 17-16 29z" fill={paints.fill} />
        <Circle cx={372} cy={51} r={6} fill={paints.onFill} />
        <Ellipse cx={232} cy={166} rx={74} ry={4} fill={paints.sceneNear} />
        <G transform="translate(132 15) scale(3.1)">
          <Path d={vanMark.van} fill={paints.fill} />
          <Path d={vanMark.wheels} fill={paints.sceneTyre} />
          <Circle cx={20.5} cy={44} r={1.8} fill={paints.sceneNear} />
          <Circle cx={43.5} cy={44} r={1.8} fill={paints.sceneNear} />
          <Path d={vanMark.windscreen} fill={paints.sceneSky} />
          <Path d={vanMark.tick} stroke={paints.onFill} strokeWidth={2.4} {...rounded} />
        </G>
      </Svg>
    </View>
  );
}
