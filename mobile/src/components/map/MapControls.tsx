import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { corners, extents, gaps, sheetByLook, useLook } from '../../theme';

interface MapControlsProps {
  onZoom: (steps: number) => void;
  /** Absent while there is nothing to show. */
  onFit?: () => void;
}

export function MapControls({ onZoom, onFit }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { paints } = useLook();
  const controls = [
    { icon: 'add', label: t('map.zoomIn'), press: () => onZoom(1) },
    { icon: 'remove', label: t('map.zoomOut'), press: () => onZoom(-1) },
    ...(onFit ? [{ icon: 'scan-outline', label: t('map.fit'), press: onFit } as const] : []),
  ] as const;
  return (
    <View style={sheet.stack}>
      {controls.map(({ icon, label, press }) => (
        <Pressable
          key={icon}
          role="button"
          aria-label={label}
          onPress={press}
          style={({ pressed }) => [sheet.control, pressed && sheet.pressed]}
        >
          <Ionicons name={icon} size={22} color={paints.ink} />
        </Pressable>
      ))}
    </View>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  stack: {
    position: 'absolute',
    top: gaps.snug,
    right: gaps.snug,
    gap: 1,
    overflow: 'hidden',
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: paints.hairline,
    backgroundColor: paints.hairline,
    boxShadow: paints.lift,
  },
  control: {
    width: extents.target,
    height: extents.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: paints.panel,
  },
  pressed: { backgroundColor: paints.quiet },
}));
