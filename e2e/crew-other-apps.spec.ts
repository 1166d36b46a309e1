import { DEPOT } from '../testing/company.ts';
import { button, openFirstStop, openTrip, words } from './support/crew-steps.ts';
import type { Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

/** Stands in for the phone's other apps: it keeps each link that is handed over, and opens none. */
async function catchLinks({ page }: Device): Promise<string[]> {
  const links: string[] = [];
  await page.exposeFunction('recordLink', (link: string) => links.push(link));
  await page.evaluate(`
    window.open = recordLink;
    navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      recordLink(event.destination.url);
    });`);
  return links;
}

for (const [system, link] of [
  ['Android', 'geo:PIN?q=PIN'],
  ['iPhone', 'https://maps.apple.com/?daddr=PIN&dirflg=d'],
]) {
  test(`Navigate hands the pin to the maps app of an ${system}`, async ({ company, openDevice }) => {
    const { phone, stop } = await openFirstStop(company, openDevice, { userAgent: `Mozilla/5.0 (${system})` });
    const links = await catchLinks(phone);
    await button(phone, 'Navigate').click();
    await expect.poll(() => links).toEqual([link.replaceAll('PIN', `${stop.lat.toFixed(6)},${stop.lon.toFixed(6)}`)]);
  });
}

test('with no maps app, Navigate gives the coordinates', async ({ company, openDevice }) => {
  const { phone, stop } = await openFirstStop(company, openDevice);
  await phone.page.evaluate('void (window.open = () => { throw new Error("No app takes this link"); })');
  await button(phone, 'Navigate').click();
  await expect(words(phone, `The stop is at ${stop.lat.toFixed(6)}, ${stop.lon.toFixed(6)}`)).toBeVisible();
});

test('Call hands the crew mate’s number to the dialler', async ({ company, openDevice }) => {
  const helper = await company.addPerson('helper', { phone: '+44 (151) 496-0000' });
  const { driver } = await company.planTrip({ helper });
  const phone = await openDevice(driver, { at: DEPOT });
  const links = await catchLinks(phone);
  await openTrip(phone);
  await button(phone, 'Call Hana Okafor').click();
  await expect.poll(() => links).toEqual(['tel:+441514960000']);
});
