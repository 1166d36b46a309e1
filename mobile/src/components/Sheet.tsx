import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corners, extents, gaps, sheetByLook, useIsLaptop } from '../theme';
import { IconButton } from './Button';
import { Column, Inline } from './Layout';
import { OwnListScope } from './OwnListScope';
import { Words } from './Words';

interface OverlayProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Its buttons. With them, a stray tap outside closes only the keyboard, so that nothing typed or chosen is lost. */
  footer?: ReactNode;
  /** It stays closed while another is open. */
  waitsItsTurn?: boolean;
}

const useOverlays = create(() => ({ openCount: 0 }));

function countAsOpen(): () => void {
  useOverlays.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useOverlays.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}

function Overlay(props: OverlayProps & { centred: boolean }): ReactElement | null {
  const { open, title, onClose, children, footer, centred, waitsItsTurn = false } = props;
  const sheet = useSheet();
  const waiting = useOverlays(({ openCount }) => waitsItsTurn && openCount > 0);
  useEffect(() => (open && !waitsItsTurn ? countAsOpen() : undefined), [open, waitsItsTurn]);
  if (!open || waiting) return null;
  const onTapOutside = footer ? Keyboard.dismiss : onClose;
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={sheet.scrim}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onTapOutside()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[sheet.stage, centred && sheet.centred]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface SheetProps extends OverlayProps {
  /** The children fill a tall sheet and scroll by themselves. */
  fill?: boolean;
}

/** Rises from the foot of a phone, and is centred on a laptop. */
export function Sheet({ children, footer, fill, ...overlay }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const laptop = useIsLaptop();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Overlay {...overlay} footer={footer} centred={laptop}>
      <View style={[sheet.surface, sheet.sheet, fill && sheet.tall, !laptop && sheet.docked, { paddingBottom }]}>
        <Inline style={sheet.head}>
          <Words kind="headline" role="heading" aria-level={2} style={sheet.rest}>
            {overlay.title}
          </Words>
          <IconButton icon="close" label={t('common.close')} onPress={overlay.onClose} />
        </Inline>
        {fill ? (
          <Column grow>
            <OwnListScope>{children}</OwnListScope>
          </Column>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sheet.body}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={sheet.body}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

/** A short question. Its footer holds two `grow` buttons. */
export function Dialog({ children, footer, ...overlay }: OverlayProps): ReactElement {
  const sheet = useSheet();
  return (
    <Overlay {...overlay} footer={footer} centred>
      <Column gap="gutter" style={[sheet.surface, sheet.dialog]}>
        <Words kind="headline" role="heading" aria-level={2}>
          {overlay.title}
        </Words>
        <ScrollView keyboardShouldPersistTaps="handled" style={sheet.outset} contentContainerStyle={sheet.spaced}>
          {children}
        </ScrollView>
        <Inline gap="snug" align="stretch">
          {footer}
        </Inline>
      </Column>
    </Overlay>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  scrim: { flex: 1, backgroundColor: paints.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', padding: gaps.gutter },
  surface: {
    width: '100%',
    maxHeight: '88%',
    borderRadius: corners.dialog,
    backgroundColor: paints.panel,
    boxShadow: paints.highLift,
  },
  sheet: { maxWidth: 560 },
  tall: { height: 680 },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  dialog: { maxWidth: extents.dialog, padding: gaps.wide },
  head: { padding: gaps.snug, paddingLeft: gaps.gutter },
  rest: { flex: 1 },
  body: { gap: gaps.snug, padding: gaps.gutter, paddingTop: gaps.hair },
  // Room for a field's focus ring, which the scroll view would clip.
  outset: { margin: -gaps.hair },
  spaced: { gap: gaps.snug, padding: gaps.hair },
}));
