import { isFinal } from '@fleet/domain/statuses';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconButton, Inline, Tap, Words } from '../../components';
import { gaps, useIsLaptop } from '../../theme';
import { EtaMark } from '../deliveries/DeliveryMarks';
import { StopNumber } from '../deliveries/StopNumber';
import { useFormats } from '../format';
import { DeliveryPill } from '../status';
import type { StopMoves } from './use-planned-stops';

interface PlannedStopProps {
  stop: Delivery;
  index: number;
  order: number | null;
  last: boolean;
  etaAt: string | undefined;
  legSec: number | undefined;
  moves: StopMoves;
  onAskPosition: (stop: Delivery) => void;
}

export const PlannedStop = memo(function PlannedStop(props: PlannedStopProps): ReactElement {
  const { stop, index, order, last, etaAt, legSec, moves, onAskPosition } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const laptop = useIsLaptop();
  const named = { customer: stop.customerName };
  const position = (
    <Tap
      aria-label={t('tripPlanner.moveTo', named)}
      onPress={() => onAskPosition(stop)}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <StopNumber order={order} />
    </Tap>
  );
  const removal = (
    <IconButton
      icon="close"
      tone="soft"
      label={t('tripPlanner.remove', named)}
      disabled={isFinal(stop.status)}
      onPress={() => moves.remove(stop.id)}
    />
  );
  const way = { flexDirection: laptop ? 'row' : 'column' } as const;
  return (
    <Card testID="planned-stop" style={{ padding: gaps.tight }}>
      <Inline gap={laptop ? 'tight' : 'hair'} align={laptop ? 'center' : 'flex-start'}>
        <Column gap="hair">
          {position}
          {!laptop && removal}
        </Column>
        <Column grow gap={laptop ? 'gutter' : 'hair'} style={[way, { paddingVertical: gaps.hair }]}>
          <Column grow={laptop} gap="hair">
            <Words kind="strong" numberOfLines={2}>
              {stop.customerName}
            </Words>
            <Words kind="note" tone="soft" numberOfLines={1}>
              {stop.address}
            </Words>
          </Column>
          <Column gap="hair" style={laptop && { width: '45%' }}>
            <Words kind="note" tone="soft">
              {formats.window(stop.windowStart, stop.windowEnd)}
            </Words>
            <Inline wrap style={{ minHeight: gaps.wide }}>
              {etaAt && <EtaMark stop={stop} etaAt={etaAt} />}
              {legSec ? (
                <Words kind="note" tone="soft">
                  {t('tripPlanner.drive', { duration: formats.duration(legSec) })}
                </Words>
              ) : null}
              {stop.status !== 'pending' && stop.status !== 'assigned' && <DeliveryPill status={stop.status} />}
            </Inline>
          </Column>
        </Column>
        <Column gap="hair" style={way}>
          <IconButton
            icon="arrow-up"
            label={t('tripPlanner.moveUp', named)}
            disabled={index === 0}
            onPress={() => moves.move(stop.id, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('tripPlanner.moveDown', named)}
            disabled={last}
            onPress={() => moves.move(stop.id, index + 1)}
          />
          {laptop && removal}
        </Column>
      </Inline>
    </Card>
  );
});
