import { expect, type Locator } from '@playwright/test';
import type { LiveMap, LiveTrip } from '../../domain/src/wire/tracking.ts';
import type { Device } from './device.ts';

export const crewsMap = ({ page }: Device): Locator => page.getByRole('region', { name: 'Map of active crews' });

/** `name` is how its label begins: "Driver", "Helper Hana Okafor, Van 2", "Stop 1". */
export const mark = (desk: Device, name: string): Locator =>
  crewsMap(desk).getByRole('button', { name: new RegExp(`^${name}`) });

export const crewRows = ({ page }: Device): Locator => page.getByTestId('crew-list').getByRole('button');

export async function openLiveMap(desk: Device): Promise<void> {
  await desk.open('map');
  await expect(crewsMap(desk)).toBeVisible();
}

/** An answer of `GET /map/live` with `count` copies of its first trip, spread over a city. Each `step` moves them all. */
export function largeFleet({ serverTime, trips: [model] }: LiveMap, count: number, step = 0): LiveMap {
  const trips = Array.from({ length: count }, (_, index): LiveTrip => {
    const [reach, turn] = [0.006 * Math.sqrt(index), index * 2.4];
    const crew = model!.crew.map((member) => ({
      ...member,
      userId: `${member.userId}-${index}`,
      ...(index % 25 === 24 && member.role === 'helper' && { state: 'gps_off' as const, description: 'GPS off' }),
      fix: {
        ...member.fix!,
        lat: member.fix!.lat + 0.6 * reach * Math.sin(turn) + step * 0.001 * Math.cos(index),
        lon: member.fix!.lon + reach * Math.cos(turn) + step * 0.001 * Math.sin(index),
        recordedAt: serverTime,
      },
    }));
    const vehicle = { ...model!.vehicle, label: `Van ${index + 1}` };
    return { ...model!, id: index === 0 ? model!.id : `trip-${index}`, vehicle, crew };
  });
  return { serverTime, trips };
}
