import { DAY, type Instant } from '@fleet/domain/time';
import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';

const COST = { N: 2 ** 14, r: 8, p: 5 };
const INVITE_LASTS_MS = 7 * DAY;
/** No 0, 1, I, L or O, which are misheard and misread. */
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function derive(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(password.normalize('NFKC'), salt, 32, cost, (error, key) => (error ? reject(error) : resolve(key)));
  });
}

export async function protectPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return ['scrypt', COST.N, COST.r, COST.p, salt, (await derive(password, salt, COST)).toString('hex')].join('$');
}

/** Takes as long when there is no such account, so that the time does not tell who has one. */
export async function passwordMatches(password: string, stored: string | null | undefined): Promise<boolean> {
  const [, N = COST.N, r = COST.r, p = COST.p, salt = '', key] = stored?.split('$') ?? [];
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'hex'));
}

export const sha256 = (data: string | Buffer): string => createHash('sha256').update(data).digest('hex');

export const inviteHashOf = (typed: string): string => sha256(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));

export function newInvite(now: Instant): { code: string; stored: { inviteHash: string; inviteExpiresAt: Instant } } {
  const group = (): string =>
    Array.from({ length: 4 }, () => CODE_LETTERS.charAt(randomInt(CODE_LETTERS.length))).join('');
  const code = [group(), group(), group()].join('-');
  return { code, stored: { inviteHash: inviteHashOf(code), inviteExpiresAt: now + INVITE_LASTS_MS } };
}
