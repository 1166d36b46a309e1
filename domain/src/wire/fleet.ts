import * as z from 'zod';
import { ROLES } from '../statuses.ts';
import { problem } from '../wording/field-problems.ts';
import { personName, user } from './accounts.ts';
import { clientId, email, pageQuery, searchText, text } from './fields.ts';

const activeFilter = z.stringbool().optional();

const vehicleFields = z.object({ plate: text(1, 20), label: text(1, 60), active: z.boolean().optional() });
export const vehicleBody = vehicleFields.extend({ clientId: clientId.optional() });
export const vehicleChanges = vehicleFields.partial();
export const vehicleQuery = pageQuery.extend({ q: searchText, active: activeFilter });

export const vehicle = z.object({
  id: z.string(),
  companyId: z.string(),
  plate: z.string(),
  label: z.string(),
  active: z.boolean(),
});

/** Empty text clears the number. */
const phone = text(0, 30).refine(
  (value) => value === '' || (/^[+(\d][\d\s()./-]*$/.test(value) && /\d.*\d.*\d/.test(value)),
  problem({ key: 'field.phone' }),
);
const userFields = z.object({
  name: personName,
  email,
  role: z.enum(ROLES),
  phone: phone.nullish(),
  active: z.boolean().optional(),
});
export const userBody = userFields.extend({ clientId: clientId.optional() });
export const userChanges = userFields.partial();
export const userQuery = pageQuery.extend({ q: searchText, role: z.enum(ROLES).optional(), active: activeFilter });

export const invitation = z.object({ inviteCode: z.string() });
export const invitedUser = user.extend(invitation.shape);

export const customerQuery = pageQuery.extend({ q: searchText });

/** With the address and pin last used. */
export const customer = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  email: z.string(),
  userId: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
});

export type VehicleBody = z.output<typeof vehicleBody>;
export type VehicleChanges = z.output<typeof vehicleChanges>;
export type VehicleQuery = z.output<typeof vehicleQuery>;
export type Vehicle = z.infer<typeof vehicle>;
export type UserBody = z.output<typeof userBody>;
export type UserChanges = z.output<typeof userChanges>;
export type UserQuery = z.output<typeof userQuery>;
export type Invitation = z.infer<typeof invitation>;
export type InvitedUser = z.infer<typeof invitedUser>;
export type CustomerQuery = z.output<typeof customerQuery>;
export type Customer = z.infer<typeof customer>;
