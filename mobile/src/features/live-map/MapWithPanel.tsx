import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Inline } from '../../components';
import { CONTROLS_CORNER } from '../../components/map/map-model';
import { canDrawMap } from '../../components/map/map-support';
import { corners, gaps, sheetByLook, useIsLaptop } from '../../theme';

interface MapWithPanelProps {
  map: ReactNode;
  heading: ReactNode;
  children: ReactNode;
  /** Raises a phone's sheet, to leave room for the keyboard. */
  raised: boolean;
}

const PANEL_WIDTH = 372;

/** The panel stands beside the map on a laptop. On a phone it is a sheet at the foot, which never covers the map. */
export function MapWithPanel({ map, heading, children, raised }: MapWithPanelProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const laptop = useIsLaptop();
  const [height, setHeight] = useState<'low' | 'half' | 'high'>('half');
  const shown = !canDrawMap || (raised && height === 'half') ? 'high' : height;
  const sizable = !laptop && canDrawMap;
  return (
    <View style={[sheet.whole, laptop && sheet.sideBySide]}>
      <View style={canDrawMap && sheet.map}>{map}</View>
      <View role="region" aria-label={t('map.live.crews')} style={laptop ? sheet.beside : [sheet.foot, sheet[shown]]}>
        <Inline style={sheet.heading}>
          {heading}
          {sizable && shown !== 'low' && (
            <IconButton
              icon="chevron-down"
              tone="soft"
              label={t('map.live.shrink')}
              onPress={() => setHeight(height === 'high' ? 'half' : 'low')}
            />
          )}
          {sizable && shown !== 'high' && (
            <IconButton
              icon="chevron-up"
              tone="soft"
              label={t('map.live.enlarge')}
              onPress={() => setHeight(height === 'low' ? 'half' : 'high')}
            />
          )}
        </Inline>
        {(laptop || shown !== 'low') && children}
      </View>
    </View>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  whole: { flex: 1, backgroundColor: paints.quiet },
  sideBySide: { flexDirection: 'row' },
  map: { flex: 1, minHeight: CONTROLS_CORNER.height + gaps.wide },
  beside: { width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: paints.hairline, backgroundColor: paints.page },
  foot: {
    borderTopLeftRadius: corners.dialog,
    borderTopRightRadius: corners.dialog,
    backgroundColor: paints.page,
    boxShadow: paints.highLift,
  },
  low: {},
  half: { flex: 1 },
  high: { flex: 4 },
  heading: { gap: 0, minHeight: 64, paddingHorizontal: gaps.tight, paddingVertical: gaps.tight },
}));
