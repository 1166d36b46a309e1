import { travel, type Point } from '../../domain/src/geo.ts';
import { DEPOT } from '../../testing/company.ts';

// Everyone and every address here is invented.

export const DEMO_PASSWORD = 'demo-password';

export const emailOf = (name: string): string => `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`;

/** East of the river, so that over real map tiles no van drives through water. */
export const YARD = travel(DEPOT, 90, 4500);

export interface Shop extends Point {
  name: string;
  address: string;
  receiver: string;
}

const SHOP_ROWS: [name: string, address: string, receiver: string, headingDeg: number, metres: number][] = [
  ['Larkfield Bakery', '14 Tanner Row', 'Rosa Vidal', 350, 900],
  ['The Copper Kettle', '3 Weir Street', 'Alan Pryce', 5, 1700],
  ['Okoro Grocers', '88 Linden Parade', 'Chidi Okoro', 25, 2400],
  ['Marigold Deli', '21 Chandler Walk', 'Beth Sandoval', 40, 1500],
  ['Northgate Primary Kitchen', '1 School Brow', 'Maureen Platt', 55, 2700],
  ['Two Herons Inn', '47 Ferry Lane', 'Callum Reid', 70, 1900],
  ['Basil and Stone', '9 Foundry Yard', 'Giulia Ferri', 85, 1000],
  ['Alder Court Care Home', '120 Alder Crescent', 'Joy Mensah', 100, 2300],
  ['Quayside Noodle Bar', '6 Ropewalk Court', 'Wen Zhao', 115, 3000],
  ['Penny Whistle Cafe', '33 Orchard Rise', 'Niamh Doyle', 130, 1800],
  ['Hartley Farm Shop', '2 Drovers Way', 'Tom Hartley', 145, 2700],
  ['Saffron House', '71 Mercer Street', 'Farah Siddiqui', 160, 1300],
  ['Greenbank Corner Store', '205 Kiln Road', 'Piotr Nowak', 175, 2200],
  ['The Salted Oak', '18 Coopers Close', 'Ellis Vaughan', 190, 2900],
  ['Little Fig Nursery', '5 Bramble Grove', 'Sadie Holt', 205, 1600],
  ['Casa Lumbre', '52 Arcade Street', 'Mateo Ibarra', 220, 2400],
  ['Tidewater Fish Bar', '11 Netmakers Row', 'Con Georgiou', 240, 1100],
  ['Hotel Meridian Quay', '100 Customs Parade', 'Ingrid Solberg', 255, 2600],
  ['Juniper Wholefoods', '27 Printers Lane', 'Asha Raman', 270, 1800],
  ['Signal Box Coffee', '4 Sidings Approach', 'Lewis Tate', 285, 2900],
  ['Mill Race Canteen', '60 Spindle Street', 'Dot Kearney', 300, 2000],
  ['Bluebell Pantry', '39 Glebe Terrace', 'Yusuf Demir', 315, 1200],
  ['Rook and Ladle', '8 Belfry Square', 'Freya Lomax', 325, 2700],
  ['Parkside Sports Club', '150 Pavilion Drive', 'Owen Bassey', 338, 2000],
];

/** In order round the yard, so that neighbours in the list make a sensible route. */
export const SHOPS: Shop[] = SHOP_ROWS.map(([name, address, receiver, headingDeg, metres]) => ({
  name,
  address,
  receiver,
  ...travel(YARD, headingDeg, metres),
}));

export const shopsFrom = (first: number, count: number): Shop[] =>
  Array.from({ length: count }, (_, index) => SHOPS[(first + index) % SHOPS.length]!);

export const LOADS = [
  '4 crates of produce',
  '2 chilled boxes, keep upright',
  '6 sacks of flour',
  '3 cases of oil, 1 of vinegar',
  '12 trays of eggs. Use the side door',
  '5 frozen boxes, straight to the freezer',
];

export const CANCELLATIONS = [
  { reasonCode: 'customer_absent', note: 'Shutters down, and nobody answers the phone' },
  { reasonCode: 'customer_absent', note: 'Closed for the afternoon, sign on the door' },
  { reasonCode: 'refused', note: 'The manager says this order was already filled' },
  { reasonCode: 'damaged', note: 'Two crates crushed when the load shifted' },
  { reasonCode: 'wrong_address', note: 'They have moved, and the unit is empty' },
  { reasonCode: 'other', note: 'Street closed for a burst main, no way through' },
];
