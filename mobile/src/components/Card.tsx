import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corners, gaps, sheetByLook } from '../theme';
import { Tap } from './Tap';
import { Words } from './Words';

interface CardFace {
  children: ReactNode;
  caption?: string;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  spokenLabel?: string;
  /** `quiet` is a tinted panel, and `rows` holds Rows from edge to edge. */
  kind?: 'raised' | 'quiet' | 'rows';
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card(props: CardFace): ReactElement {
  const { children, caption, onPress, spokenLabel, kind = 'raised', selected, testID } = props;
  const sheet = useSheet();
  const style = [
    sheet.raised,
    kind !== 'raised' && sheet[kind],
    kind !== 'quiet' && sheet.lifted,
    selected && sheet.selected,
    props.style,
  ];
  const content = (
    <>
      {caption !== undefined && (
        <Words kind="capitals" tone="soft">
          {caption}
        </Words>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} aria-label={spokenLabel} style={style} testID={testID}>
      {content}
    </Tap>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  raised: {
    gap: gaps.tight,
    padding: gaps.gutter,
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: paints.hairline,
    backgroundColor: paints.panel,
  },
  lifted: { boxShadow: paints.lift },
  quiet: { backgroundColor: paints.quiet, borderColor: paints.quiet },
  rows: { gap: 0, padding: 0 },
  selected: { borderColor: paints.fill },
}));
