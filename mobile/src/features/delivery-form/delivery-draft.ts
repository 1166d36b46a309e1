import type { Point } from '@fleet/domain/geo';
import { HOUR, shiftDate } from '@fleet/domain/time';
import { deliveryFields, endsBeforeItStarts, type Delivery, type DeliveryBody } from '@fleet/domain/wire/deliveries';
import { date, text } from '@fleet/domain/wire/fields';
import { problem } from '@fleet/domain/wording/field-problems';
import type { TFunction } from 'i18next';
import * as z from 'zod';
import type { CompanyTime } from '../format/company-time';

/** As the company's calendar and clock show it. */
const wallWindow = z.object({ startDate: date, startTime: text(1, 5), endDate: date, endTime: text(1, 5) });
type WallWindow = z.infer<typeof wallWindow>;

export interface DeliveryDraft {
  customerName: string;
  customerEmail: string;
  address: string;
  pin: Point | null;
  window: WallWindow;
  itemsNote?: string | null;
}

export function draftRules(clock: CompanyTime, t: TFunction): z.ZodType<DeliveryBody, DeliveryDraft> {
  const window = wallWindow.transform(({ startDate, startTime, endDate, endTime }, context) => {
    const windowStart = clock.fromWall({ date: startDate, time: startTime });
    const windowEnd = clock.fromWall({ date: endDate, time: endTime });
    if (windowStart === null || windowEnd === null) {
      const path = [windowStart === null ? 'startTime' : 'endTime'];
      context.addIssue({ code: 'custom', message: t('deliveryForm.skippedTime'), path });
      return z.NEVER;
    }
    if (endsBeforeItStarts({ windowStart, windowEnd }))
      context.addIssue({ code: 'custom', ...problem({ key: 'field.window_order' }, 'endTime') });
    return { windowStart, windowEnd };
  });
  const pin = deliveryFields
    .pick({ lat: true, lon: true })
    .nullable()
    .refine((point): point is Point => point !== null, t('deliveryForm.pinMissing'));
  return deliveryFields
    .pick({ customerName: true, customerEmail: true, address: true, itemsNote: true })
    .extend({ pin, window })
    .transform(({ pin: point, window: times, ...typed }) => ({ ...typed, ...point, ...times }));
}

function wallWindowOf(clock: CompanyTime, from: string | number, to: string | number): WallWindow {
  const [start, end] = [clock.wall(from), clock.wall(to)];
  return { startDate: start.date, startTime: start.time, endDate: end.date, endTime: end.time };
}

/** Three hours, from the hour that is running. */
function nextWindow(clock: CompanyTime, now: number): WallWindow {
  const window = wallWindowOf(clock, now, now + 3 * HOUR);
  const onTheHour = (time: string): string => `${time.slice(0, 2)}:00`;
  return { ...window, startTime: onTheHour(window.startTime), endTime: onTheHour(window.endTime) };
}

export function blankDraft(clock: CompanyTime, now: number): DeliveryDraft {
  return { customerName: '', customerEmail: '', address: '', pin: null, window: nextWindow(clock, now), itemsNote: '' };
}

export function draftOf(delivery: Delivery, clock: CompanyTime): DeliveryDraft {
  const { customerName, customerEmail, address, lat, lon, itemsNote, windowStart, windowEnd } = delivery;
  const window = wallWindowOf(clock, windowStart, windowEnd);
  return { customerName, customerEmail, address, pin: { lat, lon }, window, itemsNote };
}

/** A window that has passed keeps its hours, on the first day that they still lie ahead. */
export function copiedDraft(delivery: Delivery, clock: CompanyTime, now: number): DeliveryDraft {
  const draft = draftOf(delivery, clock);
  if (Date.parse(delivery.windowEnd) > now) return draft;
  const wall = clock.wall(now);
  const overnight = draft.window.endTime < draft.window.startTime;
  const startDate = shiftDate(wall.date, overnight || draft.window.endTime > wall.time ? 0 : 1);
  return { ...draft, window: { ...draft.window, startDate, endDate: shiftDate(startDate, overnight ? 1 : 0) } };
}
