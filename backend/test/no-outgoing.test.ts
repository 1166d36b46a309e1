import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { bodyOf } from '../../testing/caller.ts';
import { DEPOT, foundCompany } from '../../testing/company.ts';
import { startServer } from '../../testing/server.ts';

const WATCHER = new URL('../../testing/outgoing-log.mjs', import.meta.url).href;

// A PostgreSQL server is another host, and is not the default.
test.skipIf(process.env.TEST_DATABASE === 'postgres')(
  'by default the server opens no connection in a whole working day',
  async () => {
    const server = await startServer({ env: { NODE_OPTIONS: `--import ${WATCHER}` } });
    onTestFinished(() => server.stop());
    const company = await foundCompany(server);
    const { trip, stops, driver, helper } = await company.activeTrip();
    const customer = await company.addCustomerOf(stops[0]);
    await bodyOf(helper.sendFixes(trip, [DEPOT]));
    await driver.deliver(stops[0]);
    await bodyOf(driver.cancel(stops[1]));
    await bodyOf(driver.stopTrip(trip));
    await customer.get(`/deliveries/${stops[0].id}`);
    await company.dispatcher.get(`/reports?from=${company.dateAt()}&to=${company.dateAt()}`);
    await server.kill('SIGTERM');

    expect(server.log).toContain(server.appUrl);
    expect(server.log).not.toContain('outgoing:');
  },
);

test('the watcher does see a connection', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const caller = ['--import', WATCHER, '--eval', `fetch('${server.url}')`];
  const { stderr } = await promisify(execFile)(process.execPath, caller);
  expect(stderr).toContain('outgoing: connect');
});
