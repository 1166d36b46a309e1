import type { Route } from '@playwright/test';
import { DAY, HOUR, toIso } from '../domain/src/time.ts';
import { button, words } from './support/crew-steps.ts';
import { LAPTOP_SIZE } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { chip, field, heading, scrollTo, tile } from './support/dispatcher-steps.ts';

test('deliveries are filtered and searched, and both survive a reload', async ({ server, company, openDevice }) => {
  await company.planTrip({ stops: 1 });
  await company.addDelivery({ customerName: '100% Juice' });
  const tomorrow = server.now() + DAY;
  await company.addDelivery({ windowStart: toIso(tomorrow), windowEnd: toIso(tomorrow + HOUR) });
  const desk = await openDevice(company.dispatcher);
  const rows = tile(desk, 'Dock Road');
  const search = field(desk, 'Search by customer or address');
  await desk.open('deliveries');
  await expect(rows).toHaveCount(3);
  await search.fill('0% j');
  await expect(rows).toHaveText([/100% Juice/]);
  await desk.page.reload();
  await expect(search).toHaveValue('0% j');
  await expect(rows).toHaveText([/100% Juice/]);
  await chip(desk, 'Assigned').click();
  await button(desk, 'Show all').click();
  await expect(search).toHaveValue('');
  await chip(desk, 'Pending').click();
  await expect(rows).toHaveCount(2);
  await chip(desk, 'Tomorrow').click();
  await expect(rows).toHaveText([/Shop 3/]);
  await desk.page.reload();
  await expect(chip(desk, 'Pending')).toBeChecked();
  await expect(rows).toHaveText([/Shop 3/]);
});

test('a list that is loading does not claim to be empty', async ({ company, openDevice }) => {
  await company.addDelivery();
  const desk = await openDevice(company.dispatcher);
  await desk.open('deliveries?status=cancelled');
  const unanswered = new Promise<Route>((held) => void desk.page.route(/\/deliveries\?limit=\d+$/, held, { times: 1 }));
  await button(desk, 'Show all').click();
  await expect(desk.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(words(desk, 'No deliveries yet')).toBeHidden();
  await (await unanswered).continue();
  await expect(tile(desk, 'Shop 1')).toBeVisible();
});

test('a new screen has its title in every frame', async ({ company, openDevice }) => {
  const desk = await openDevice(company.dispatcher);
  await expect(heading(desk, 'Home')).toBeVisible();
  const titles = await desk.page.evaluateHandle(() => {
    const seen = new Set<string | undefined>();
    const note = () => seen.add([...document.querySelectorAll('h1')].find((title) => title.offsetWidth)?.innerText);
    new MutationObserver(note).observe(document.body, { subtree: true, childList: true });
    return seen;
  });
  await button(desk, /^Reports/).click();
  await expect(words(desk, 'Nothing was delivered')).toBeVisible();
  expect(await titles.evaluate((seen) => seen.has(undefined))).toBe(false);
});

test('a long list loads by pages and draws only what is near', async ({ company, openDevice }) => {
  for (let count = 0; count < 120; count++) await company.addDelivery();
  const desk = await openDevice(company.dispatcher);
  await desk.open('deliveries');
  await tile(desk, 'Shop 120').hover();
  await scrollTo(desk, words(desk, /^Shop 1$/));
  await expect.poll(() => tile(desk, 'Dock Road').count()).toBeLessThan(70);
});

test('every planning screen has an address, and reload and Back work', async ({ company, openDevice }) => {
  const { trip, stops } = await company.activeTrip();
  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE });
  const { page } = desk;
  await desk.open('trips?status=active');
  await tile(desk, 'Van 1').click();
  await expect(page).toHaveURL(new RegExp(`/app/trips/${trip.id}$`));
  await tile(desk, 'Shop 2').click();
  await expect(page).toHaveURL(new RegExp(`/app/deliveries/${stops[1].id}$`));
  await page.goBack();
  await button(desk, 'Trip history').click();
  await expect(page).toHaveURL(new RegExp(`/app/trips/${trip.id}/track$`));
  await page.goBack();

  await button(desk, 'Edit trip').click();
  await button(desk, 'Remove Shop 1').click();
  await page.goBack();
  await button(desk, 'Keep editing').click();
  await expect(heading(desk, 'Edit trip')).toBeVisible();
  await button(desk, 'Back').click();
  await button(desk, 'Discard').click();
  await expect(page).toHaveURL(new RegExp(`/app/trips/${trip.id}$`));
  await page.reload();
  await expect(tile(desk, 'Dock Road')).toHaveCount(2);

  await desk.open('trips/no-such-trip');
  await expect(words(desk, 'This was not found')).toBeVisible();
});
