import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { gaps, useIsLaptop } from '../theme';
import { Card } from './Card';
import { Column, Hairline, Inline } from './Layout';
import { TaggedTitle } from './TaggedTitle';
import { Words } from './Words';

interface RecordTileProps {
  title: string;
  leading?: ReactNode;
  detail: ReactNode;
  pill: ReactNode;
  foot: ReactNode;
  onPress: () => void;
}

/** A record in a list. On a laptop it is one low row, whose parts line up with those of the next. */
export function RecordTile({ title, leading, detail, pill, foot, onPress }: RecordTileProps): ReactElement {
  const laptop = useIsLaptop();
  if (laptop)
    return (
      <Card
        onPress={onPress}
        style={{ flexDirection: 'row', alignItems: 'center', gap: gaps.gutter, paddingVertical: 10 }}
      >
        {leading}
        <Column grow gap="hair">
          <Words kind="heading" numberOfLines={2}>
            {title}
          </Words>
          {detail}
        </Column>
        <View style={{ width: 116 }}>{pill}</View>
        <View style={{ width: '32%' }}>{foot}</View>
      </Card>
    );
  return (
    <Card onPress={onPress}>
      <Inline>
        {leading}
        <Column grow>
          <TaggedTitle kind="heading" tag={pill}>
            {title}
          </TaggedTitle>
        </Column>
      </Inline>
      {detail}
      <Hairline />
      {foot}
    </Card>
  );
}
