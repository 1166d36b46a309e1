import { foundCompany, type TestCompany } from '../../../testing/company.ts';
import type { Person } from '../../../testing/person.ts';
import { startServer, type TestServer } from '../../../testing/server.ts';
import { Phone } from './phone';

/** A real server and one company for the whole file, and phones that are switched off after each test. */
export function openDepot() {
  const phones: Phone[] = [];
  const depot = {
    server: null as unknown as TestServer,
    company: null as unknown as TestCompany,

    async phoneOf(person: Person, hardware: Partial<Phone> = {}) {
      const phone = Object.assign(new Phone(depot.server), hardware);
      phones.push(phone);
      await phone.signIn(person);
      return phone;
    },

    read: (path: string) => depot.company.dispatcher.get(path),
    delivery: ({ id }: { id: string }) => depot.read(`/deliveries/${id}`),

    async trailOf(trip: { id: string }, person: Person) {
      const { crew } = await depot.read(`/trips/${trip.id}/track`);
      return crew.find(({ userId }) => userId === person.id)?.fixes ?? [];
    },

    async liveOf(person: Person) {
      const { trips } = await depot.read('/map/live');
      return trips.flatMap(({ crew }) => crew).find(({ userId }) => userId === person.id);
    },
  };

  beforeAll(async () => {
    depot.server = await startServer();
    depot.company = await foundCompany(depot.server);
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.switchOff()));
  afterAll(() => depot.server.stop());
  return depot;
}

/** A promise that the test resolves. */
export function gate() {
  let open!: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}
