import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../domain/src/time.ts';
import { startServer } from '../../testing/server.ts';
import { DEMO_PASSWORD } from './cast.ts';
import { loadDemo, type Demo } from './story.ts';

function welcome(appUrl: string, { people, plannedTrip }: Demo): string {
  const signIns = Object.entries(people).map(([role, { email }]) => `  ${role.padEnd(12)}${email}`);
  const stops = plannedTrip.stops.map(
    (stop) => `  ${stop.stopOrder}. ${stop.customerName.padEnd(20)}${stop.lat}, ${stop.lon}`,
  );
  return `
The demo is at ${appUrl}
It lives in memory, and Ctrl+C throws it away.

Sign in with the password ${DEMO_PASSWORD}. Use a private window or another browser for a second role.
${signIns.join('\n')}

On the Live Map, Van 2's helper has GPS off, Van 3 has left its helper behind, and Van 4 met a wrong pin.

The driver and the helper have a trip planned. To do it from a desk, open the browser's developer tools
(in Chrome: More tools > Sensors > Location) and set each stop's coordinates, with an accuracy under 100 m:
${stops.join('\n')}
`;
}

const { PORT = '4000', HOST = '127.0.0.1' } = process.env;
const server = await startServer({ databaseUrl: 'memory:', env: { PORT, HOST, SIGN_UP: 'first' } }).catch(
  (error: Error) => {
    console.error(error.message.trim());
    process.exit(1);
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.stop().then(() => process.exit()));

console.error('> Loading two weeks of deliveries');
const demo = await loadDemo(server);
console.log(welcome(server.appUrl, demo));
for (;;) {
  await sleep(5 * SECOND);
  await demo.moveOn();
}
