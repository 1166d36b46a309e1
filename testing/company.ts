import { randomUUID } from 'node:crypto';
import { travel, type Point } from '../domain/src/geo.ts';
import type { Role } from '../domain/src/statuses.ts';
import { HOUR, toIso } from '../domain/src/time.ts';
import type { Company, Session } from '../domain/src/wire/accounts.ts';
import type { Delivery, DeliveryBody } from '../domain/src/wire/deliveries.ts';
import type { InvitedUser, Vehicle, VehicleBody } from '../domain/src/wire/fleet.ts';
import type { Trip } from '../domain/src/wire/trips.ts';
import { toWallClock } from '../domain/src/zone.ts';
import { bodyOf, Caller, type Endpoint } from './caller.ts';
import { Person, TEST_PASSWORD } from './person.ts';

export const DEPOT: Point = { lat: 53.4084, lon: -2.9916 };

const USUAL_NAMES: Record<Role, string> = {
  dispatcher: 'Nora Quinn',
  driver: 'Dev Malhotra',
  helper: 'Hana Okafor',
  customer: 'Rosa Vidal',
};

const freshEmail = (prefix: string): string => `${prefix}-${randomUUID().slice(0, 8)}@example.com`;

type PersonFields = { name?: string; email?: string; phone?: string; password?: string };

export interface TripPlan {
  /** How many new deliveries to make, or the deliveries themselves. Two by default. */
  stops?: number | { id: string }[];
  driver?: Person;
  /** Null plans a trip with no helper. */
  helper?: Person | null;
  vehicle?: Vehicle;
  date?: string;
}

export interface CrewedTrip {
  trip: Trip;
  stops: Delivery[];
  driver: Person;
  /** Null only when the plan said so. */
  helper: Person;
  vehicle: Vehicle;
}

/** Fills a company through the API, as its dispatcher. Whatever is not given is invented. */
export class TestCompany {
  private vehicleCount = 0;
  private deliveryCount = 0;

  constructor(
    readonly dispatcher: Person,
    readonly record: Company,
  ) {}

  /** The date on the company's wall at an instant, by default now. */
  dateAt(at = this.dispatcher.server.now()): string {
    return toWallClock(this.record.zoneOffsets, at).date;
  }

  /** An invitation that nobody has used yet. */
  invite(role: Role, fields: PersonFields = {}): Promise<InvitedUser> {
    return this.dispatcher.post('/users', { role, name: USUAL_NAMES[role], email: freshEmail(role), ...fields });
  }

  async addPerson(role: Role, { password = TEST_PASSWORD, ...fields }: PersonFields = {}): Promise<Person> {
    const { server } = this.dispatcher;
    const { inviteCode: code } = await this.invite(role, fields);
    return new Person(server, await new Caller(server).post('/auth/accept-invite', { code, password }), password);
  }

  /** The account of a delivery's customer. */
  addCustomerOf(delivery: Delivery): Promise<Person> {
    return this.addPerson('customer', { name: delivery.customerName, email: delivery.customerEmail });
  }

  addVehicle(fields: Partial<VehicleBody> = {}): Promise<Vehicle> {
    const number = ++this.vehicleCount;
    return this.dispatcher.post('/vehicles', { plate: `FT ${100 + number}`, label: `Van ${number}`, ...fields });
  }

  /** The nth lies n km east of `DEPOT`, with a window from an hour ago to three hours on. */
  addDelivery(fields: Partial<DeliveryBody> = {}): Promise<Delivery> {
    const [number, now] = [++this.deliveryCount, this.dispatcher.server.now()];
    return this.dispatcher.post('/deliveries', {
      customerName: `Shop ${number}`,
      customerEmail: freshEmail('shop'),
      address: `${number} Dock Road`,
      ...travel(DEPOT, 90, 1000 * number),
      windowStart: toIso(now - HOUR),
      windowEnd: toIso(now + 3 * HOUR),
      itemsNote: '3 crates',
      ...fields,
    });
  }

  async planTrip({ stops = 2, date = this.dateAt(), ...given }: TripPlan = {}): Promise<CrewedTrip> {
    const [driver, helper, vehicle, deliveries] = await Promise.all([
      given.driver ?? this.addPerson('driver'),
      given.helper === undefined ? this.addPerson('helper') : given.helper,
      given.vehicle ?? this.addVehicle(),
      typeof stops === 'number' ? Promise.all(Array.from({ length: stops }, () => this.addDelivery())) : stops,
    ]);
    const crew = { vehicleId: vehicle.id, driverId: driver.id, helperId: helper?.id };
    const trip = await this.dispatcher.post<Trip>('/trips', {
      ...crew,
      date,
      deliveryIds: deliveries.map(({ id }) => id),
    });
    return { trip, stops: trip.stops, driver, helper: helper as Person, vehicle };
  }

  /** A planned trip that its driver started at `at`, by default now. */
  async activeTrip({ at, ...plan }: TripPlan & { at?: number } = {}): Promise<CrewedTrip> {
    const planned = await this.planTrip(plan);
    const trip = await bodyOf(planned.driver.startTrip(planned.trip, { at }));
    return { ...planned, trip, stops: trip.stops };
  }
}

export async function foundCompany(
  server: Endpoint,
  { name = 'Harbour Foods', timeZone = 'UTC', dispatcher = {} as PersonFields } = {},
): Promise<TestCompany> {
  const account = {
    name: USUAL_NAMES.dispatcher,
    email: freshEmail('dispatcher'),
    password: TEST_PASSWORD,
    ...dispatcher,
  };
  const { token } = await new Caller(server).post<Session>('/auth/sign-up', account);
  const session = await new Caller(server, token).post<Session & { company: Company }>('/companies', {
    name,
    timeZone,
  });
  return new TestCompany(new Person(server, session, account.password), session.company);
}
