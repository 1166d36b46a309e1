import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corners, extents, gaps, sheetByLook, useLook } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { useInk, Words, type WordsProps } from './Words';

const BUTTON_INKS = {
  main: 'onFill',
  alarm: 'onFill',
  tinted: 'violet',
  caution: 'red',
  outline: undefined,
  link: 'violet',
} as const;

export interface ButtonFace {
  label: string;
  onPress: () => void;
  /** `main` is the screen's one big action. `alarm` and `caution` destroy something. */
  kind?: keyof typeof BUTTON_INKS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** A pill as high as a thumb. */
  small?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  /** For a screen reader, where the label alone is ambiguous. */
  spokenLabel?: string;
}

export function Button(props: ButtonFace): ReactElement {
  const { label, onPress, kind = 'main', icon, busy = false, disabled = false, small, grow, spokenLabel } = props;
  const sheet = useSheet();
  const { paints } = useLook();
  const tone = BUTTON_INKS[kind];
  const ink = useInk(tone);
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      style={[sheet.button, sheet[kind], small && sheet.small, grow && sheet.grow]}
    >
      {kind === 'main' && !small && <LinearGradient colors={[paints.fillTop, paints.fillFoot]} style={sheet.shading} />}
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} tone={tone} />}
      <Words kind={small || kind === 'link' ? 'strong' : 'action'} tone={tone} centred style={sheet.label}>
        {label}
      </Words>
    </Tap>
  );
}

interface IconButtonProps extends Pick<ButtonFace, 'label' | 'onPress' | 'disabled'> {
  icon: Glyph;
  tone?: WordsProps['tone'];
}

export function IconButton({ icon, label, onPress, disabled, tone }: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} onPress={() => onPress()} disabled={disabled} style={useSheet().square}>
      <Icon name={icon} size={22} tone={tone} />
    </Tap>
  );
}

const useSheet = sheetByLook(({ paints, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.tight,
    minHeight: 52,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.tight,
    borderRadius: corners.mainButton,
  },
  main: { minHeight: extents.mainButton, backgroundColor: paints.fill },
  alarm: { backgroundColor: paints.alarmFill },
  tinted: { backgroundColor: tones.violet.wash },
  caution: { backgroundColor: tones.red.wash },
  outline: { borderWidth: 1, borderColor: paints.fieldEdge },
  link: { minHeight: extents.target, paddingHorizontal: gaps.tight },
  small: { minHeight: extents.target, borderRadius: corners.round },
  grow: { flex: 1 },
  shading: { ...StyleSheet.absoluteFill, borderRadius: corners.mainButton, boxShadow: paints.glow },
  label: { flexShrink: 1, zIndex: 1 },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
}));
