// Takes the README's pictures from the demo: npm run pictures
import { join } from 'node:path';
import { chromium, expect, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { travel } from '../domain/src/geo.ts';
import { button, checkIn, openStop, startTrip, words } from '../e2e/support/crew-steps.ts';
import { Device, PHONE_SIZE } from '../e2e/support/device.ts';
import { crewRows, mark, openLiveMap } from '../e2e/support/map-steps.ts';
import { CHECKOUT } from '../testing/checkout.ts';
import type { Person } from '../testing/person.ts';
import { startServer } from '../testing/server.ts';
import { signatureOf } from './demo/handwriting.ts';
import { loadDemo, type Demo } from './demo/story.ts';
import { chromiumLaunchOptions } from './lib/chromium.mjs';

const DESK_SIZE = { width: 1440, height: 770 };
const MARGIN = 16;

const server = await startServer({ databaseUrl: 'memory:' });

async function signedIn(browser: Browser, person: Person, viewport: typeof DESK_SIZE): Promise<Device> {
  const context = await browser.newContext({ viewport, locale: 'en-GB', reducedMotion: 'reduce' });
  const device = new Device(context, await context.newPage(), server);
  await device.open();
  await device.signIn(person);
  return device;
}

/** Waits until two looks in a row agree, so that nothing is caught loading or moving. */
async function stillPicture({ page }: Device): Promise<Buffer> {
  let picture: Buffer = Buffer.alloc(0);
  await page.mouse.move(0, 0);
  await expect(async () => {
    const before = picture;
    picture = await page.screenshot({ animations: 'disabled' });
    expect(picture.equals(before)).toBe(true);
  }).toPass({ intervals: [500], timeout: 30_000 });
  return picture;
}

async function liveMap(browser: Browser, { people }: Demo): Promise<Buffer> {
  const desk = await signedIn(browser, people.dispatcher, DESK_SIZE);
  await openLiveMap(desk);
  await crewRows(desk).filter({ hasText: 'Van 3' }).click();
  await expect(mark(desk, 'Stop 1')).toBeVisible();
  await stillPicture(desk);
  await button(desk, 'Zoom out').click();
  return stillPicture(desk);
}

async function signAs({ page }: Device, name: string): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const box = (await pad.boundingBox())!;
  const { width, height, lines } = signatureOf(name);
  const scale = (1.3 * box.width) / width;
  for (const line of lines) {
    for (const [index, [x, y]] of line.entries()) {
      await page.mouse.move(box.x + x * scale, box.y + box.height / 2 + (y - height / 2) * scale);
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
  const receiver = page.getByRole('textbox', { name: 'Receiver name' });
  await receiver.fill(name);
  await receiver.blur();
}

async function crewScreens(browser: Browser, { people, plannedTrip }: Demo): Promise<Buffer[]> {
  const stop = plannedTrip.stops[0]!;
  const phone = await signedIn(browser, people.driver, PHONE_SIZE);
  await phone.moveTo(travel(stop, 220, 340));
  await startTrip(phone);
  await expect.poll(async () => (await people.helper.get(`/trips/${plannedTrip.id}`)).status).toBe('active');
  await people.helper.sendFixes(plannedTrip, [travel(stop, 220, 344)]);
  await phone.page.reload();
  await expect(words(phone, 'from you')).toBeVisible();
  const trip = await stillPicture(phone);

  await openStop(phone, stop);
  await button(phone, 'Check In').click();
  await expect(words(phone, 'Get within 200 m')).toBeVisible();
  const refused = await stillPicture(phone);

  await phone.page.reload();
  await phone.moveTo(travel(stop, 220, 40));
  await expect(words(phone, /^In range$/)).toBeVisible();
  const inRange = await stillPicture(phone);

  await checkIn(phone, stop);
  await button(phone, 'Deliver').click();
  await signAs(phone, 'Rosa Vidal');
  return [trip, refused, inRange, await stillPicture(phone)];
}

function sideBySide(screens: Buffer[]): Promise<Buffer> {
  const step = PHONE_SIZE.width + MARGIN;
  const size = { width: screens.length * step + MARGIN, height: PHONE_SIZE.height + 2 * MARGIN };
  return sharp({ create: { ...size, channels: 3, background: 'lightgrey' } })
    .composite(screens.map((input, index) => ({ input, left: MARGIN + index * step, top: MARGIN })))
    .png()
    .toBuffer();
}

async function save(name: string, picture: Buffer): Promise<void> {
  const path = join('docs/pictures', name);
  const { size } = await sharp(picture).png({ palette: true, effort: 10 }).toFile(join(CHECKOUT, path));
  console.log(`${path}: ${Math.round(size / 1000)} KB`);
}

const browser = await chromium.launch(chromiumLaunchOptions());
try {
  const demo = await loadDemo(server);
  await save('live-map.png', await liveMap(browser, demo));
  await save('crew.png', await sideBySide(await crewScreens(browser, demo)));
} finally {
  await browser.close();
  await server.stop();
}
