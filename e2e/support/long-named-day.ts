import { travel } from '../../domain/src/geo.ts';
import { MINUTE } from '../../domain/src/time.ts';
import { bodyOf } from '../../testing/caller.ts';
import { DEPOT, foundCompany } from '../../testing/company.ts';
import type { TestServer } from '../../testing/server.ts';

const SHOPS = [
  'Supermercados y Ultramarinos Hermanos Fernández de la Torre',
  'Llanfairpwllgwyngyllgogerychwyrndrobwll Village Stores',
  'The Old Harbourmaster’s Delicatessen and Coffee Rooms',
  'Cooperativa Agroalimentaria Nuestra Señora del Rosario',
  'Wolverhampton and District Wholesale Greengrocers',
];

/** A trip under way, with a stop in every state, where every name is awkwardly long. */
export async function longNamedDay(server: TestServer) {
  const company = await foundCompany(server, {
    name: 'Distribuciones Alimentarias del Mediterráneo Occidental',
    dispatcher: { name: 'María de los Ángeles Etxeberria-Goikoetxea' },
  });
  const deliveries = [];
  for (const customerName of SHOPS) {
    const customerEmail = `goods.inwards.and.accounts.${deliveries.length}@a-rather-long-company-name.example.com`;
    const address = 'Unit 14B, Polígono Industrial Virgen de los Desamparados, Avenida de la Constitución 1288';
    const itemsNote = '12 crates of sparkling water, 4 chilled boxes and a pallet that goes to the back door';
    deliveries.push(await company.addDelivery({ customerName, customerEmail, address, itemsNote }));
  }
  const customer = await company.addCustomerOf(deliveries[0]!);
  const ago = (minutes: number) => server.now() - minutes * MINUTE;
  const crewed = await company.activeTrip({
    at: ago(30),
    stops: deliveries.slice(0, 4),
    driver: await company.addPerson('driver', { name: 'Venkatanarasimharajuvaripeta Subramaniam' }),
    helper: await company.addPerson('helper', { name: 'Oluwadamilola Featherstonehaugh-Cholmondeley' }),
    vehicle: await company.addVehicle({ label: 'Refrigerated long-wheelbase van 12' }),
  });
  const { trip, driver, helper } = crewed;
  const [delivered, cancelled, arrived, ahead] = crewed.stops;
  const track = [0, 1, 2, 3].map((km) => ({ ...travel(DEPOT, 90, km * 1000), at: ago(27 - km * 9), batteryPct: 64 }));
  await bodyOf(helper.sendFixes(trip, track));
  await driver.deliver(delivered!, { at: ago(15), dwellMs: 3 * MINUTE });
  await bodyOf(driver.cancel(cancelled!, { at: ago(8) }));
  await bodyOf(driver.checkIn(arrived!));
  const stops = { delivered: delivered!, cancelled: cancelled!, arrived: arrived!, ahead: ahead! };
  return { ...crewed, ...stops, dispatcher: company.dispatcher, customer };
}
