import { isFinal } from '@fleet/domain/statuses';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { tripBody, type Trip } from '@fleet/domain/wire/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { callServer } from '../../api/http';
import { tripPath } from '../data/record-paths';
import { useFormats } from '../format';
import { useCheckedForm, type CheckedForm } from '../forms';
import { changesBetween } from '../forms/changes-between';
import { useCreateOnce } from '../forms/use-create-once';

export interface TripDraft {
  vehicleId: string;
  driverId: string;
  helperId?: string | null;
  date: string;
  /** The stops that were open when the form opened. Closed ones keep their places on the server. */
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

  function send(draft: TripDraft): Promise<Trip> {
    if (!edited) return create(draft);
    const body = { ...changesBetween(defaults, draft), knownDeliveryIds: defaults.deliveryIds };
    return callServer('PATCH', tripPath(edited.id), { body });
  }

  return useCheckedForm({ schema, defaults, send, onSaved });
}
