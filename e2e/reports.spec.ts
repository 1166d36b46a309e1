import { HOUR, MINUTE, toIso } from '../domain/src/time.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance check 11, on-time report: 3 of 4 deliveries inside their window show 75%', async ({
  server,
  company,
  openDevice,
}) => {
  const now = server.now();
  const missed = { customerName: 'Slow Shop', windowStart: toIso(now - 5 * HOUR), windowEnd: toIso(now - 4 * HOUR) };
  const deliveries = await Promise.all([{}, {}, {}, missed].map((fields) => company.addDelivery(fields)));
  const { driver, stops, trip } = await company.activeTrip({ stops: deliveries, at: now - 55 * MINUTE });
  for (const [index, stop] of stops.entries())
    await driver.deliver(stop, { at: now - [50, 40, 30, 5][index] * MINUTE, dwellMs: [2, 2, 2, 14][index] * MINUTE });
  await driver.stopTrip(trip, { at: now });

  const { page } = await openDevice(company.dispatcher);
  await page.getByRole('button', { name: /^Reports/ }).click();
  const card = (name: string) => page.getByRole('region', { name });

  await expect(card('On-time rate').getByText('75%').first()).toBeVisible();
  await expect(card('Average stop dwell').getByText('5 min').first()).toBeVisible();
  await expect(card('Trip duration against plan').getByRole('img', { name: 'Actual: 55 min' })).toBeVisible();
  await expect(
    card('Drivers with the longest dwell').getByRole('img', { name: `${driver.name}: 5 min` }),
  ).toBeVisible();
  await expect(card('Slowest stops').getByText('Bottleneck', { exact: true })).toHaveCount(1);
  await expect(card('Slowest stops').getByRole('button').first()).toContainText(/Slow Shop.*14 min.*Bottleneck/);
});

test('a range is chosen by preset or by date, and a backward one is refused', async ({ company, openDevice }) => {
  const { driver, stops } = await company.activeTrip();
  await driver.cancel(stops[0], { reasonCode: 'damaged' });
  const phone = await openDevice(company.dispatcher);
  const { page } = phone;
  await phone.open('reports');
  await expect(page.getByText('Nothing was delivered in this range.')).toBeVisible();

  await page.getByRole('radio', { name: '12 months' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: '12 months' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Damaged: 1' })).toBeVisible();

  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await expect(page.getByRole('alert')).toContainText('The range must not end before it starts');
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await expect(page.getByText('Nothing was cancelled in this range.')).toBeVisible();
});
