import { DAY } from '@fleet/domain/time';
import { expect, test } from 'vitest';
import { Caller } from '../../testing/caller.ts';
import { foundCompany } from '../../testing/company.ts';
import { ownServer, sharedFleet, verdictOf } from './support/fleet.ts';

const fleet = sharedFleet();
const signIn = (email, password, server = fleet.server) =>
  new Caller(server).call('POST', '/auth/sign-in', { email, password });

test('sign-up closes once the server has a company, and only one of two founders gets it', async () => {
  const server = await ownServer({ env: { SIGN_UP: '' } });
  const signUp = (name) =>
    new Caller(server).call('POST', '/auth/sign-up', { name, email: `${name}@example.com`, password: 'long enough' });
  const founders = (await Promise.all(['ann', 'bo'].map(signUp))).map(({ body }) => new Caller(server, body.token));
  expect(verdictOf(await founders[0].call('GET', '/vehicles'))).toBe('403 no_company');
  const answers = await Promise.all(
    founders.map((each) => each.call('POST', '/companies', { name: 'Firm', timeZone: 'Asia/Kolkata' })),
  );
  expect(answers.map(verdictOf).sort()).toEqual(['201', '403 sign_up_closed']);
  expect(verdictOf(await signUp('cy'))).toBe('403 sign_up_closed');
  expect((await new Caller(server).get('/server')).signUpOpen).toBe(false);
});

test('an e-mail is read without case or spaces, and belongs to one account', async () => {
  const { email, password } = fleet.company.dispatcher;
  expect(verdictOf(await signIn(`  ${email.toUpperCase()} `, password))).toBe('200');
  expect(
    verdictOf(
      await fleet.company.dispatcher.call('POST', '/users', {
        name: 'Twin',
        role: 'driver',
        email: email.toUpperCase(),
      }),
    ),
  ).toBe('409 email_taken');
});

test('a fresh code resets the password once, and ends the other sessions', async () => {
  const driver = await fleet.company.addPerson('driver');
  const { inviteCode } = await fleet.company.dispatcher.post(`/users/${driver.id}/invite`);
  const accept = () =>
    new Caller(fleet.server).call('POST', '/auth/accept-invite', {
      code: inviteCode.toLowerCase().replaceAll('-', ' '),
      password: 'a new password',
    });
  expect((await Promise.all([accept(), accept()])).map(verdictOf).sort()).toEqual(['200', '422 bad_code']);
  expect(verdictOf(await driver.call('GET', '/me'))).toBe('401 no_session');
  expect(verdictOf(await signIn(driver.email, 'a new password'))).toBe('200');
});

test('a code lasts 7 days, and a session 30 days from its last use', async () => {
  const server = await ownServer();
  const company = await foundCompany(server);
  const [idle, { inviteCode: code }] = await Promise.all([company.addPerson('driver'), company.invite('helper')]);
  await server.advanceClock(20 * DAY);
  expect(
    verdictOf(await new Caller(server).call('POST', '/auth/accept-invite', { code, password: 'long enough' })),
  ).toBe('422 bad_code');
  await company.dispatcher.get('/me');
  await server.advanceClock(20 * DAY);
  expect([verdictOf(await company.dispatcher.call('GET', '/me')), verdictOf(await idle.call('GET', '/me'))]).toEqual([
    '200',
    '401 no_session',
  ]);
});

test.each([{ active: false }, { role: 'helper' }])(
  '%o ends a session at once, but not for the last dispatcher',
  async (change) => {
    const { dispatcher } = fleet.company;
    const driver = await fleet.company.addPerson('driver');
    await dispatcher.patch(`/users/${driver.id}`, change);
    expect(verdictOf(await driver.call('GET', '/me/trips'))).toBe('401 no_session');
    expect(verdictOf(await dispatcher.call('PATCH', `/users/${dispatcher.id}`, change))).toBe('409 last_dispatcher');
  },
);

test('changing a password needs the old one, and keeps only this session', async () => {
  const helper = await fleet.company.addPerson('helper');
  const other = new Caller(fleet.server, (await signIn(helper.email, helper.password)).body.token);
  const wrong = await helper.call('POST', '/me/password', { currentPassword: 'guess', newPassword: 'brand new one' });
  expect(Object.keys(wrong.body.fields)).toEqual(['currentPassword']);
  await helper.post('/me/password', { currentPassword: helper.password, newPassword: 'brand new one' });
  expect([(await helper.call('GET', '/me')).status, (await other.call('GET', '/me')).status]).toEqual([200, 401]);
});

test('guesses sent at once are limited too, and nobody else is held up', async () => {
  const driver = await fleet.company.addPerson('driver');
  const answers = await Promise.all(
    Array.from({ length: 14 }, (_, count) => signIn(driver.email, `guess number ${count}`)),
  );
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(Number(answers.find(({ status }) => status === 429).headers.get('retry-after'))).toBeGreaterThan(0);
  expect(verdictOf(await signIn(fleet.company.dispatcher.email, fleet.company.dispatcher.password))).toBe('200');
});

test('calls are limited for each user', async () => {
  const company = await foundCompany(await ownServer({ env: { RATE_LIMIT_PER_MINUTE: '5' } }));
  const driver = await company.addPerson('driver');
  const answers = await Promise.all(Array.from({ length: 7 }, () => driver.call('GET', '/me')));
  expect(answers.map(verdictOf).filter((verdict) => verdict === '429 rate_limited')).toHaveLength(2);
  expect(verdictOf(await company.dispatcher.call('GET', '/me'))).toBe('200');
});

test("a zone's offsets change at the right minute", async () => {
  const { record } = await foundCompany(fleet.server, { timeZone: 'Australia/Adelaide' });
  expect(record.zoneOffsets).toContainEqual({ from: '2026-10-03T16:30:00.000Z', offsetMin: 630 });
});

test("a code does not outlive a change of its person's role", async () => {
  const { id, inviteCode: code } = await fleet.company.invite('driver');
  await fleet.company.dispatcher.patch(`/users/${id}`, { role: 'helper' });
  expect(
    verdictOf(await new Caller(fleet.server).call('POST', '/auth/accept-invite', { code, password: 'long enough' })),
  ).toBe('422 bad_code');
});

test.each(['first', 'open'])(
  'with SIGN_UP=%s, a sign-up that founded nothing does not block its e-mail',
  async (SIGN_UP) => {
    const server = await ownServer({ env: { SIGN_UP } });
    const people = ['early', 'earlier'].map((name) => ({ name, email: `${name}@example.com` }));
    const [{ token }] = await Promise.all(
      people.map((person) => new Caller(server).post('/auth/sign-up', { ...person, password: 'long enough' })),
    );
    const company = await foundCompany(server);
    const invited = await company.invite('driver', people[0]);
    expect(invited).toMatchObject({ role: 'driver', joined: false });
    expect(await company.dispatcher.patch(`/users/${invited.id}`, people[1])).toMatchObject(people[1]);
    expect(verdictOf(await new Caller(server, token).call('GET', '/me'))).toBe('401 no_session');
  },
);
