import { distanceM } from '../domain/src/geo.ts';
import { DEPOT } from '../testing/company.ts';
import { expect, test } from './support/fixtures.ts';

test('a pin is typed, tapped or taken from the device, and never guessed', async ({ company, openDevice }) => {
  const desk = await openDevice(company.dispatcher);
  await desk.open('deliveries/form');
  const { page } = desk;
  const map = page.getByRole('region', { name: 'Map for placing the pin' });
  const [pin, typed] = [map.getByRole('img', { name: /^Pin at/ }), page.getByRole('textbox', { name: 'Coordinates' })];

  // A tap on the whole world could be a hundred miles off, so it only zooms in.
  await map.click();
  await expect(typed).toHaveValue('');
  await expect(pin).toHaveCount(0);

  await typed.pressSequentially('52,52; 13,40');
  await expect(pin).toHaveAccessibleName('Pin at 52.52, 13.4');
  await expect(typed).toHaveValue('52,52; 13,40');

  await typed.fill('52,52,13');
  await typed.blur();
  await expect(page.getByText('This can be read in two ways')).toBeVisible();
  await expect(pin).toHaveCount(0);

  await map.click({ position: { x: 60, y: 90 } });
  await expect(pin).toBeVisible();
  const [lat, lon] = (await typed.inputValue()).split(', ').map(Number);
  expect(distanceM({ lat, lon }, { lat: 52.52, lon: 13.4 })).toBeLessThan(1500);
  expect(lon).toBeLessThan(13.4);

  await desk.moveTo(DEPOT, 900);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(typed).toHaveValue(`${DEPOT.lat}, ${DEPOT.lon}`);
  await expect(page.getByText('only good to 900 m')).toBeVisible();
  await map.scrollIntoViewIfNeeded();
  await expect(pin).toBeInViewport();
});
