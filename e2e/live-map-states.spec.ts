import { travel } from '../domain/src/geo.ts';
import { MINUTE } from '../domain/src/time.ts';
import { DEPOT } from '../testing/company.ts';
import { expect, test } from './support/fixtures.ts';
import { forEachLook, inspect } from './support/inspection.ts';
import { crewRows } from './support/map-steps.ts';

/** The captions and badges that the map's edge cuts off. */
const clippedWords = (page) =>
  page.locator('.geo-map').evaluate((map) => {
    const edge = map.getBoundingClientRect();
    return [...map.querySelectorAll('.geo-map-mark [dir=auto]')]
      .filter((words) => {
        const { left, right } = words.getBoundingClientRect();
        return left < edge.left || right > edge.right;
      })
      .map((words) => words.textContent);
  });

forEachLook(({ options, t }) => {
  test('nothing is wrong with the Live Map in any state', async ({ server, company, openDevice }) => {
    const desk = await openDevice(company.dispatcher, options);
    const { page } = desk;
    const press = (key) => page.getByRole('button', { name: t(key), exact: true }).click();
    await desk.open('map');
    await expect(page.getByText(t('map.live.emptyTitle'))).toBeVisible();
    await inspect(desk, 'map-empty');

    const at = server.now() - 5 * MINUTE;
    const stay = (person, trip, point, minutesAgo = [3, 2, 1, 0]) =>
      person.sendFixes(
        trip,
        minutesAgo.map((minutes) => ({ ...point, at: server.now() - minutes * MINUTE, batteryPct: 9 })),
      );
    const vehicle = await company.addVehicle({ label: 'Refrigerated long-wheelbase van 12' });
    const [apart, off, stale] = await Promise.all(
      [{ vehicle }, {}, {}].map((plan) => company.activeTrip({ at, ...plan })),
    );
    await stay(apart.driver, apart.trip, travel(DEPOT, 0, 2500));
    await stay(apart.helper, apart.trip, travel(DEPOT, 20, 1200));
    for (const person of [off.driver, off.helper]) await stay(person, off.trip, travel(DEPOT, 95, 6000));
    await off.helper.reportStatus(off.trip, { state: 'gps_off', at: server.now() + 1 });
    for (const person of [stale.driver, stale.helper]) await stay(person, stale.trip, travel(DEPOT, 255, 6000), [4]);

    await page.reload();
    await expect(page.locator('.geo-map-mark')).toHaveCount(6);
    await inspect(desk, 'map-troubles');
    expect(await clippedWords(page)).toEqual([]);

    await crewRows(desk).filter({ hasText: vehicle.label }).click();
    await expect(page.locator('.geo-map-mark')).toHaveCount(8);
    await inspect(desk, 'map-apart');

    await press('map.live.backToCrews');
    await page.getByLabel(t('map.live.search')).fill('nobody');
    await expect(page.getByText(t('common.noMatches'))).toBeVisible();
    await inspect(desk, 'map-no-match');

    await apart.driver.stopTrip(apart.trip);
    await desk.open(`map?tripId=${apart.trip.id}`);
    await expect(page.getByText(t('map.live.ended'))).toBeVisible();
    await inspect(desk, 'map-ended');

    await page.route('**/map/live', (route) => route.abort());
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible({ timeout: 60_000 });
    await inspect(desk, 'map-cut-off');

    await page.reload();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await inspect(desk, 'map-load-failed');
  });
});
