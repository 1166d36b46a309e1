import { MAX_STOPS } from '@fleet/domain/trip';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Button, Card, Inline, Notice, OptionRow, Sheet, Words } from '../../components';
import { PagedList, type PagedQuery } from '../data';
import { useDeliveryList } from '../deliveries/use-delivery-list';
import { DayFilter } from '../filters/DayFilter';
import { useFormats } from '../format';
import { SearchFilter } from '../filters/SearchFilter';
import { useStack, type DispatcherRoutes } from '../routes';
import type { PlannedStops } from './use-planned-stops';

/** One page holds enough to fill a trip, even after those already in the plan are taken out. */
const PAGE_OF_CANDIDATES = 2 * MAX_STOPS;

export function DeliveryChooser({ plan, onClose }: { plan: PlannedStops; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const stack = useStack<DispatcherRoutes>();
  const [q, setQ] = useState<string>();
  const [date, setDate] = useState<string>();
  const [chosen, setChosen] = useState<Delivery[]>([]);
  const query = useDeliveryList({ status: 'plannable', date, q, limit: PAGE_OF_CANDIDATES });
  const filtered = q !== undefined || date !== undefined;
  const planned = new Set(plan.stops.map(({ id }) => id));
  const candidates = query.data && [
    ...(filtered ? [] : plan.leftOut),
    ...query.data.filter(({ id }) => !planned.has(id)),
  ];
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const unchosen = candidates?.filter(({ id }) => !chosenIds.has(id)) ?? [];
  const full = chosen.length >= plan.room;

  const row = (delivery: Delivery): ReactElement => {
    const ticked = chosenIds.has(delivery.id);
    const window = formats.window(delivery.windowStart, delivery.windowEnd);
    const when = delivery.needsReplanning ? `${window}\n${t('deliveries.marks.needsReplanning')}` : window;
    return (
      <Card kind="rows" selected={ticked}>
        <OptionRow
          many
          label={delivery.customerName}
          hint={`${delivery.address}\n${when}`}
          chosen={ticked}
          disabled={full && !ticked}
          onPress={() => setChosen(ticked ? chosen.filter(({ id }) => id !== delivery.id) : [...chosen, delivery])}
        />
      </Card>
    );
  };
  const header = (
    <>
      <SearchFilter label={t('deliveries.search')} value={q} onChange={setQ} />
      <DayFilter date={date} onChange={setDate} />
      <Inline>
        {unchosen.length > 0 && !full && (
          <Button
            kind="link"
            label={t('tripPlanner.chooser.selectAll')}
            disabled={query.isPlaceholderData}
            onPress={() => setChosen([...chosen, ...unchosen].slice(0, plan.room))}
          />
        )}
        {chosen.length > 0 && (
          <Button kind="link" label={t('tripPlanner.chooser.selectNone')} onPress={() => setChosen([])} />
        )}
      </Inline>
    </>
  );
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };
  const create = { label: t('deliveries.add'), onPress: closeAnd(() => stack.navigate('DeliveryForm')) };
  const empty = filtered ? (
    <Words tone="soft">{t('filters.noMatch.title')}</Words>
  ) : (
    <Blank
      icon="cube-outline"
      title={t('tripPlanner.chooser.emptyTitle')}
      message={t('tripPlanner.chooser.emptyBody')}
      action={create}
    />
  );
  const footer = (
    <>
      {full && <Notice tone="amber" message={t('tripPlanner.full', { max: MAX_STOPS })} />}
      <Button
        label={t('tripPlanner.chooser.add', { count: chosen.length })}
        disabled={chosen.length === 0}
        onPress={closeAnd(() => plan.moves.add(chosen))}
      />
    </>
  );
  return (
    <Sheet open fill title={t('tripPlanner.addDeliveries')} onClose={onClose} footer={footer}>
      <PagedList
        query={{ ...query, data: candidates } as PagedQuery<Delivery>}
        keyOf={({ id }) => id}
        row={row}
        header={header}
        empty={empty}
      />
    </Sheet>
  );
}
