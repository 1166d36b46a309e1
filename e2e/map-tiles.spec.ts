import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DEPOT } from '../testing/company.ts';
import { signaturePng } from '../testing/signature-png.ts';
import { expect, test } from './support/fixtures.ts';
import { crewsMap, mark, openLiveMap } from './support/map-steps.ts';

const withTiles = test.extend<{ tiles: { url: string; asked: string[]; broken: boolean } }>({
  tiles: async ({ browserName: _any }, provide) => {
    const tiles = { url: '', asked: [] as string[], broken: false };
    const server = createServer((request, response) => {
      tiles.asked.push(request.url!);
      response
        .writeHead(tiles.broken ? 503 : 200, { 'content-type': 'image/png' })
        .end(tiles.broken ? '' : signaturePng());
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    tiles.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png`;
    await provide(tiles);
    server.close().closeAllConnections();
  },
  serverEnv: ({ tiles }, provide) => provide({ MAP_TILE_URL: tiles.url, MAP_TILE_CREDIT: '© <b>Our</b> maps' }),
});

withTiles(
  'the map draws the operator’s tiles with their credit, and says so when they fail',
  async ({ tiles, company, openDevice }) => {
    const { trip, driver } = await company.activeTrip();
    await driver.sendFixes(trip, [DEPOT]);
    const desk = await openDevice(company.dispatcher);
    await openLiveMap(desk);
    await expect(mark(desk, 'Driver')).toBeVisible();
    const depotTile = (path: string) => {
      const [zoom, x] = path.slice(1).split('/').map(Number);
      return zoom > 10 && x === Math.floor(((DEPOT.lon + 180) / 360) * 2 ** zoom);
    };
    await expect.poll(() => tiles.asked.some(depotTile)).toBe(true);
    await expect(crewsMap(desk).locator('img.leaflet-tile-loaded').first()).toBeVisible();
    await expect(desk.page.getByText('© <b>Our</b> maps')).toBeVisible();
    await expect(desk.page.getByText('MAP_TILE_URL')).toBeHidden();

    tiles.broken = true;
    await desk.page.getByRole('button', { name: 'Zoom in' }).click();
    await expect(desk.page.getByText('Streets did not load')).toBeVisible();
    await expect(mark(desk, 'Driver')).toBeVisible();
  },
);

test('without tiles the map has a scale and a hint, and asks no other host', async ({
  server,
  company,
  openDevice,
}) => {
  const desk = await openDevice(company.dispatcher);
  const hosts = new Set<string>();
  desk.page.on('request', (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).origin));
  await openLiveMap(desk);
  await expect(desk.page.getByText('For streets, set MAP_TILE_URL')).toBeVisible();
  await expect(crewsMap(desk).getByText(/^\d+ k?m$/)).toBeVisible();
  expect([...hosts]).toEqual([server.url]);
});
