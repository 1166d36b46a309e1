import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useLook } from '../../theme';
import { vanMark } from '../../theme/van-mark';

export function VanMark({ size }: { size: number }): ReactElement {
  const { fill, onFill } = useLook().paints;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={fill} />
      <Path d={vanMark.van + vanMark.wheels} fill={onFill} />
      <Path d={vanMark.windscreen} fill={fill} />
      <Path d={vanMark.tick} fill="none" stroke={fill} strokeWidth={3.2} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
