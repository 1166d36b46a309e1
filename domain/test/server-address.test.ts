import { expect, test } from 'vitest';
import { serverAddress } from '../src/server-address.ts';
import { wordProblems } from '../src/wording/field-problems.ts';

test.each([
  ['fleet.example.com', 'https://fleet.example.com'],
  ['  HTTPS://Fleet.Example.com/ ', 'https://fleet.example.com'],
  ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['http://[::1]:4000/app', 'http://[::1]:4000'],
  ['fleet.example.com:8443/app/trips/12?tab=map', 'https://fleet.example.com:8443'],
  ['https://fleet.example.com/app?from=mail', 'https://fleet.example.com'],
  ['https://fleet.example.com:443', 'https://fleet.example.com'],
  ['http://depot:80/', 'http://depot'],
  ['http://depot:443', 'http://depot:443'],
  ['logística.example', 'https://logística.example'],
])('%j is the server %s', (typed, origin) => {
  expect(serverAddress.parse(typed)).toBe(origin);
});

test.each([
  '',
  '...',
  'https://',
  'fleet example.com',
  'nora@example.com',
  'ftp://fleet.example.com',
  'fleet.example.com:99999',
  'https://example.com/fleet',
])('%j is refused, with an example', (typed) => {
  const { error } = serverAddress.safeParse(typed, { error: wordProblems('en') });
  expect(error.issues).toMatchObject([{ message: expect.stringContaining('like fleet.example.com') }]);
});
