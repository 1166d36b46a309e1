import * as z from 'zod';
import { LANGUAGES, NOTICE_KINDS, ROLES } from '../statuses.ts';
import { email, password, text, time } from './fields.ts';

export const personName = text(1, 100);

export const signUpBody = z.object({ name: personName, email, password });
export const signInBody = z.object({ email, password: z.string().min(1).max(128) });
export const acceptInviteBody = z.object({ code: text(1, 64), password });
export const companyBody = z.object({ name: text(1, 100), timeZone: text(1, 64) });
export const passwordBody = z.object({ currentPassword: z.string().min(1).max(128), newPassword: password });

const preferences = {
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  /** The notices that pop up. The list holds them all. */
  popUps: z.array(z.enum(NOTICE_KINDS)).max(NOTICE_KINDS.length),
};
export const profileBody = z.object({ pushToken: text(1, 4096).nullable(), ...preferences }).partial();

export const user = z.object({
  id: z.string(),
  companyId: z.string().nullable(),
  role: z.enum(ROLES),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  active: z.boolean(),
  /** Shown to its owner alone. */
  pushToken: z.string().nullable(),
  /** False until the person has used an invitation code. */
  joined: z.boolean(),
  ...preferences,
});

const company = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  createdAt: time,
  zoneOffsets: z.array(z.object({ from: time, offsetMin: z.number() })),
});

export const profile = z.object({ user, company: company.nullable() });
export const session = profile.extend({ token: z.string() });

export const serverInfo = z.object({
  version: z.string(),
  signUpOpen: z.boolean(),
  mapTileUrl: z.string().nullable(),
  mapTileCredit: z.string().nullable(),
});

export type SignUpBody = z.output<typeof signUpBody>;
export type SignInBody = z.output<typeof signInBody>;
export type AcceptInviteBody = z.output<typeof acceptInviteBody>;
export type CompanyBody = z.output<typeof companyBody>;
export type PasswordBody = z.output<typeof passwordBody>;
export type ProfileBody = z.output<typeof profileBody>;
export type User = z.infer<typeof user>;
export type Company = z.infer<typeof company>;
export type Profile = z.infer<typeof profile>;
export type Session = z.infer<typeof session>;
export type ServerInfo = z.infer<typeof serverInfo>;
