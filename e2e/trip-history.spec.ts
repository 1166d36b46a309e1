import { travel } from '../domain/src/geo.ts';
import { HOUR, MINUTE } from '../domain/src/time.ts';
import { DEPOT } from '../testing/company.ts';
import { expect, test } from './support/fixtures.ts';

test('a finished trip shows both trails, the gap, each person’s coverage and its events in order', async ({
  server,
  company,
  openDevice,
}) => {
  const at = server.now() - HOUR;
  const { trip, stops, driver, helper } = await company.activeTrip({ stops: 1, at });
  const drive = (minutes) =>
    minutes.map((minute) => ({ ...travel(DEPOT, 90, 100 * minute), at: at + minute * MINUTE }));
  const jump = { ...travel(DEPOT, 0, 80_000), at: at + 4.5 * MINUTE };
  await driver.sendFixes(trip, [...drive([0, 1, 2, 3, 4]), jump, ...drive([5, 6, 7, 8, 9, 10])]);
  await helper.sendFixes(trip, drive([0, 1, 2, 3, 7, 8, 9, 10]));
  await driver.deliver(stops[0], { at: at + 9.9 * MINUTE, dwellMs: 5000 });
  await driver.stopTrip(trip, { at: at + 10 * MINUTE });

  const desk = await openDevice(company.dispatcher);
  await desk.open(`trips/${trip.id}/track`);
  const { page } = desk;
  await expect(page.getByTestId('coverage-driver')).toContainText(/100% tracked.*No gaps.*1 suspect position/);
  await expect(page.getByTestId('coverage-helper')).toContainText(/60% tracked.*No position \S+ \(4 min\)/);
  await expect(page.getByRole('listitem')).toContainText([
    'Trip started',
    'Checked in',
    'Signed for by',
    'Trip stopped',
  ]);

  const map = page.getByRole('region', { name: 'Map of the trip’s trails' });
  await expect(map.getByRole('button', { name: 'Stop 1, Shop 1: Delivered' })).toBeInViewport();
  await expect(map.locator('path[stroke-dasharray]')).toHaveCount(1);
  const solid = map.locator('path[stroke]:not([stroke-dasharray])');
  await expect(solid).toHaveCount(3);
  // The drive ran due east, so a line that went by the jump would be tall.
  expect(await solid.first().evaluate((path: SVGPathElement) => path.getBBox().height)).toBeLessThan(5);
});
