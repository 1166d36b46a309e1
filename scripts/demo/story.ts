import type { Role } from '../../domain/src/statuses.ts';
import { HOUR, MINUTE, shiftDate, type Instant } from '../../domain/src/time.ts';
import type { Trip } from '../../domain/src/wire/trips.ts';
import { fromWallClock } from '../../domain/src/zone.ts';
import type { Endpoint } from '../../testing/caller.ts';
import { foundCompany, type TestCompany } from '../../testing/company.ts';
import type { Person } from '../../testing/person.ts';
import { DEMO_PASSWORD, emailOf, SHOPS, shopsFrom } from './cast.ts';
import { Chance } from './chance.ts';
import { itineraryOf, type Mishap } from './itinerary.ts';
import { placeOrder } from './orders.ts';
import { Round, type HelperFate, type Van } from './round.ts';

const HISTORY_DAYS = 14;

interface Storyline {
  plate: string;
  driver: string;
  helper?: string;
  helperFate?: HelperFate;
  /** By position on the route. The van is found just past its third stop. */
  mishaps?: Record<number, Mishap>;
}

const ON_THE_ROAD: Storyline[] = [
  { plate: 'MX24 KTD', driver: 'Marek Zielinski', helper: 'Tia Brennan', mishaps: { 1: 'cancelled' } },
  { plate: 'MX24 LRP', driver: 'Grace Adeyemi', helper: 'Joel Marsh', helperFate: 'gps_off' },
  { plate: 'PE73 WNB', driver: 'Sam Whitlock', helper: 'Imran Qureshi', helperFate: 'left_behind' },
  { plate: 'PE73 YHC', driver: 'Lucia Ortega', helper: 'Ben Ashworth', mishaps: { 2: 'wrong_pin' } },
  { plate: 'DK22 FVS', driver: 'Kofi Boateng', mishaps: { 0: 'mocked', 2: 'late' } },
];
const AT_THE_YARD: Storyline = { plate: 'DK22 GJU', driver: 'Dev Malhotra', helper: 'Hana Okafor' };

export interface Demo {
  people: Record<Role, Person>;
  plannedTrip: Trip;
  /** Brings every van up to now. One that has finished sets off again. */
  moveOn(): Promise<void>;
}

async function crewVan(company: TestCompany, { plate, driver, helper }: Storyline, index: number): Promise<Van> {
  const hire = (role: Role, name: string, line: number): Promise<Person> =>
    company.addPerson(role, {
      name,
      email: emailOf(name),
      password: DEMO_PASSWORD,
      phone: `+44 7700 9001${index}${line}`,
    });
  return {
    vehicle: await company.addVehicle({ plate, label: `Van ${index + 1}` }),
    driver: await hire('driver', driver, 1),
    helper: helper ? await hire('helper', helper, 2) : null,
  };
}

/** Each van works every other day. Two shops are slow to take goods in, which the reports bring out. */
async function loadHistory(company: TestCompany, van: Van, index: number): Promise<void> {
  const chance = new Chance(7919 * (index + 1));
  const mishapAt = (name: string): Mishap | undefined => {
    if (/Hotel|Care Home/.test(name) && chance.happens(0.7)) return 'slow';
    return chance.happens(0.18) ? chance.oneOf<Mishap>(['late', 'late', 'cancelled']) : undefined;
  };
  for (let daysAgo = HISTORY_DAYS - (index % 2); daysAgo > 0; daysAgo -= 2) {
    const morning = fromWallClock(company.record.zoneOffsets, {
      date: shiftDate(company.dateAt(), -daysAgo),
      time: '08:00',
    })!;
    const shops = shopsFrom(4 * index + daysAgo, chance.oneOf([4, 5, 6]));
    const stops = shops.map((shop) => ({ shop, mishap: mishapAt(shop.name) }));
    const itinerary = itineraryOf(morning + Math.round(chance.between(0, HOUR)), stops, chance);
    const round = await Round.begin(company, { van, itinerary, chance, fixEveryMs: MINUTE });
    await round.catchUp(itinerary.endAt);
  }
}

/** Puts a van on the road, and answers with the function that moves it on. */
async function setOff(company: TestCompany, van: Van, index: number): Promise<(now: Instant) => Promise<void>> {
  const { mishaps, helperFate } = ON_THE_ROAD[index]!;
  const chance = new Chance(index);
  const stops = shopsFrom(5 * index + 20, 8).map((shop, position) => ({ shop, mishap: mishaps?.[position] }));
  const routeFrom = (startAt: Instant) => itineraryOf(startAt, stops, new Chance(104_729 * (index + 1)));
  const beginAt = (startAt: Instant) =>
    Round.begin(company, { van, itinerary: routeFrom(startAt), chance, helperFate });

  let round = await beginAt(company.dispatcher.server.now() - routeFrom(0).calls[2]!.leaveAt);
  return async (now) => {
    if (round.finished) round = await beginAt(now);
    await round.catchUp(now);
  };
}

export async function loadDemo(server: Endpoint): Promise<Demo> {
  const dispatcher = { name: 'Nora Quinn', email: emailOf('Nora Quinn'), password: DEMO_PASSWORD };
  const company = await foundCompany(server, { name: 'Harbour Fresh Foods', timeZone: 'Europe/London', dispatcher });
  const vans = await Promise.all([...ON_THE_ROAD, AT_THE_YARD].map((story, index) => crewVan(company, story, index)));
  await Promise.all(vans.map((van, index) => loadHistory(company, van, index)));

  const chance = new Chance(1);
  const orderFrom = (first: number, count: number, dueAt: Instant) =>
    Promise.all(shopsFrom(first, count).map((shop) => placeOrder(company, shop, dueAt, chance)));
  const planned = await company.planTrip({ ...vans.at(-1)!, stops: await orderFrom(0, 3, server.now()) });
  await orderFrom(9, 5, server.now() + 4 * HOUR);
  const { name } = SHOPS[0]!;
  const customer = await company.addPerson('customer', { name, email: emailOf(name), password: DEMO_PASSWORD });

  const movers = await Promise.all(ON_THE_ROAD.map((_, index) => setOff(company, vans[index]!, index)));
  const moveOn = async (): Promise<void> => {
    // A visitor may deactivate a van or its crew. That one then stands still, and the others drive on.
    const moves = await Promise.allSettled(movers.map((move) => move(server.now())));
    for (const [index, move] of [...moves.entries()].reverse()) {
      if (move.status === 'fulfilled') continue;
      console.error(`A van has left the demo. ${move.reason}`);
      movers.splice(index, 1);
    }
  };
  await moveOn();
  const people = { dispatcher: company.dispatcher, driver: planned.driver, helper: planned.helper, customer };
  return { people, plannedTrip: planned.trip, moveOn };
}
