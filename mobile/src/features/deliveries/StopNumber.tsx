import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from '../../components';
import { corners, gaps, sheetByLook } from '../../theme';

export function StopNumber({ order }: { order: number | null }): ReactElement {
  return (
    <View style={useSheet().disc}>
      <Words kind="strong" tone="violet" centred>
        {order}
      </Words>
    </View>
  );
}

const useSheet = sheetByLook(({ tones }) => ({
  disc: {
    justifyContent: 'center',
    minWidth: gaps.vast,
    minHeight: gaps.vast,
    paddingHorizontal: gaps.hair,
    borderRadius: corners.round,
    backgroundColor: tones.violet.wash,
  },
}));
