import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Inline, TaggedTitle, Words } from '../../components';
import { corners, gaps, sheetByLook } from '../../theme';
import { useFormats } from '../format';
import { useStack, type CrewRoutes } from '../routes';
import { StopTag } from './StopTag';
import { isStillToReach, refOf } from './use-schedule';

export function CrewStopRow({ trip, stop, next }: { trip: Trip; stop: Delivery; next: boolean }): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormats();
  const sheet = useSheet();
  const stack = useStack<CrewRoutes>();
  const times = [`${time(stop.windowStart)}–${time(stop.windowEnd)}`];
  if (stop.etaAt !== null && isStillToReach(stop)) times.push(t('crew.stop.eta', { time: time(stop.etaAt) }));
  return (
    <Card selected={next} style={sheet.row} onPress={() => stack.navigate('Stop', refOf(trip, stop))}>
      <Inline gap="snug" align="flex-start">
        <View style={[sheet.number, next && sheet.nextNumber]}>
          <Words kind="strong" tone={next ? 'onFill' : 'soft'}>
            {stop.stopOrder}
          </Words>
        </View>
        <Column grow gap="hair">
          <TaggedTitle kind="heading" numberOfLines={2} tag={<StopTag stop={stop} />}>
            {stop.customerName}
          </TaggedTitle>
          <Words numberOfLines={2}>{stop.address}</Words>
          <Words kind="label" tone="soft">
            {times.join(' · ')}
          </Words>
        </Column>
      </Inline>
    </Card>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  row: { padding: gaps.snug },
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control,
    backgroundColor: paints.quiet,
  },
  nextNumber: { backgroundColor: paints.fill },
}));
