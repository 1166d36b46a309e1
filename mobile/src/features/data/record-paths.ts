// Ids can come from the web address, so they are escaped.
const pathIn =
  (collection: string) =>
  (id: string): string =>
    `/${collection}/${encodeURIComponent(id)}`;

export const deliveryPath = pathIn('deliveries');
export const tripPath = pathIn('trips');
export const vehiclePath = pathIn('vehicles');
export const personPath = pathIn('users');
