import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corners, extents, gaps, sheetByLook, type Tone } from '../theme';
import { Icon, IconSquare, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Words } from './Words';

interface RowFace {
  label: string;
  hint?: string | null;
  icon?: Glyph;
  tone?: Tone;
}

function RowLead({ label, hint, icon, tone }: RowFace): ReactElement {
  return (
    <>
      {icon && <IconSquare name={icon} tone={tone} />}
      <View style={useSheet().words}>
        <Words kind="strong">{label}</Words>
        {hint ? (
          <Words kind="note" tone="soft">
            {hint}
          </Words>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends RowFace {
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Goes inside `<Card kind="rows">`. */
export function Row({ trailing, onPress, ...face }: RowProps): ReactElement {
  const sheet = useSheet();
  const content = (
    <>
      <RowLead {...face} />
      {trailing}
    </>
  );
  if (!onPress) return <View style={sheet.row}>{content}</View>;
  return (
    <Tap onPress={() => onPress()} style={sheet.row}>
      {content}
      <Icon name="chevron-forward" size={18} tone="soft" />
    </Tap>
  );
}

interface SwitchRowProps extends RowFace {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, since the switch alone is too small for a thumb. */
export function SwitchRow({ on, onChange, ...face }: SwitchRowProps): ReactElement {
  const sheet = useSheet();
  return (
    <Tap role="switch" aria-checked={on} onPress={() => onChange(!on)} style={sheet.row}>
      <RowLead {...face} />
      <View style={[sheet.track, on && sheet.trackOn]}>
        <View style={sheet.thumb} />
      </View>
    </Tap>
  );
}

interface OptionRowProps extends RowFace {
  chosen: boolean;
  onPress: () => void;
  /** A check box, in place of a radio button. */
  many?: boolean;
  disabled?: boolean;
}

export function OptionRow({ chosen, onPress, many, disabled, ...face }: OptionRowProps): ReactElement {
  const [on, off]: [Glyph, Glyph] = many ? ['checkbox', 'square-outline'] : ['checkmark-circle', 'ellipse-outline'];
  const sheet = useSheet();
  return (
    <Tap
      role={many ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={[sheet.row, sheet.option]}
    >
      <RowLead {...face} />
      <Icon name={chosen ? on : off} size={24} tone={chosen ? 'violet' : 'soft'} />
    </Tap>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.snug,
    minHeight: extents.row,
    paddingHorizontal: gaps.gutter,
    paddingVertical: 10,
    borderRadius: corners.panel,
  },
  option: { minHeight: extents.field },
  words: { flex: 1, minWidth: 0 },
  track: { width: 48, padding: 3, borderRadius: corners.round, backgroundColor: paints.fieldEdge },
  trackOn: { backgroundColor: paints.fill, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: corners.round, backgroundColor: paints.onFill },
}));
