import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corners, extents, gaps, sheetByLook } from '../theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Words } from './Words';

const SHOWN_FOR_MS = 4000;

const useShownToast = create<{ message: string; tone: 'green' | 'red' } | null>(() => null);

/** A passing word, above the footer. It takes no taps, so it never gets in the way. */
export function toast(message: string, tone: 'green' | 'red' = 'green'): void {
  useShownToast.setState({ message, tone }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const sheet = useSheet();
  const shown = useShownToast();
  const bottom = useSafeAreaInsets().bottom + 96;
  useEffect(() => {
    const timer = setTimeout(() => useShownToast.setState(null, true), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View aria-live="polite" style={[sheet.layer, { bottom }]}>
      {shown && (
        <Inline style={sheet.toast}>
          <Icon name={shown.tone === 'red' ? 'alert-circle' : 'checkmark-circle'} tone={shown.tone} />
          <Words kind="strong" style={sheet.message}>
            {shown.message}
          </Words>
        </Inline>
      )}
    </View>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  layer: {
    position: 'absolute',
    left: gaps.gutter,
    right: gaps.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: extents.narrowColumn,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.snug,
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: paints.hairline,
    backgroundColor: paints.panel,
    boxShadow: paints.highLift,
  },
  message: { flexShrink: 1 },
}));
