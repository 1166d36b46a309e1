import { isFinal } from '@fleet/domain/statuses';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { tripBody, type Trip } from '@fleet/domain/wire/trips';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { callServer } from '../../api/http';
import { tripPath } from '../data/record-paths';
import { useFormats } from '../format';
import { useCheckedForm, type CheckedForm } from '../forms';
import { changesFrom } from '../forms/changes-from';
import { useCreateOnce } from '../forms/use-create-once';

export interface TripDraft {
  vehicleId: string;
  driverId: string;
  helperId?: string | null;
  date: string;
  /** Stops that were closed when the form opened are not listed, and keep their places on the server. */
  deliveryIds: string[];
}

export type TripForm = CheckedForm<TripDraft>;

export interface PlanSource {
  edited?: Trip;
  /** The stops that a new trip begins with. */
  firstStops?: Delivery[];
}

const openIds = (stops: readonly Delivery[]): string[] =>
  stops.filter(({ status }) => !isFinal(status)).map(({ id }) => id);

export function useTripForm({ edited, firstStops = [] }: PlanSource, onSaved: (saved: Trip) => void): TripForm {
  const { t } = useTranslation();
  const formats = useFormats();
  const create = useCreateOnce<Trip>('/trips');
  const [defaults] = useState<TripDraft>(() => {
    const [firstStop] = firstStops;
    const firstDate = firstStop ? formats.wall(firstStop.windowStart).date : '';
    const date = firstDate > formats.today() ? firstDate : formats.today();
    return {
      vehicleId: edited?.vehicleId ?? '',
      driverId: edited?.driverId ?? '',
      helperId: edited?.helperId ?? null,
      date: edited?.date ?? date,
      deliveryIds: openIds(edited?.stops ?? firstStops),
    };
  });
  const schema = tripBody.omit({ clientId: true }).extend({
    vehicleId: z.string().min(1, t('tripPlanner.choose.vehicleId')),
    driverId: z.string().min(1, t('tripPlanner.choose.driverId')),
  });

  /** The saved trip's stops, as this plan knows them. */
  const known = useRef(defaults.deliveryIds);

  function send(draft: TripDraft): Promise<Trip> {
    if (!edited) return create(draft);
    const changes = changesFrom(schema, { ...defaults, deliveryIds: known.current }, draft);
    return callServer('PATCH', tripPath(edited.id), { body: { ...changes, knownDeliveryIds: known.current } });
  }

  const form = useCheckedForm({ schema, defaults, send, onSaved });
  const { getValues, setValue } = form;

  // What a colleague adds or removes shows in the plan at the next poll. The server covers the time between two.
  useEffect(() => {
    if (!edited) return;
    const gone = known.current.filter((id) => !edited.stops.some((stop) => stop.id === id));
    const added = openIds(edited.stops).filter((id) => !known.current.includes(id));
    if (gone.length + added.length === 0) return;
    const caughtUp = (ids: string[]): string[] => [...new Set([...ids.filter((id) => !gone.includes(id)), ...added])];
    known.current = caughtUp(known.current);
    setValue('deliveryIds', caughtUp(getValues('deliveryIds')));
  }, [edited, getValues, setValue]);

  return form;
}
