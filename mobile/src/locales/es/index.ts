import { commonEs } from './common';
import { accountEs } from './account';
import { settingsEs } from './settings';
import { crewEs } from './crew';
import { queueEs } from './queue';
import { trackingEs } from './tracking';
import { checkInEs } from './check-in';
import { mapEs } from './map';
import { filtersEs } from './filters';
import { deliveriesEs } from './deliveries';
import { deliveryFormEs } from './delivery-form';
import { deliveryRecordEs } from './delivery-record';
import { proofEs } from './proof';
import { tripsEs } from './trips';
import { tripPlannerEs } from './trip-planner';
import { fleetEs } from './fleet';
import { homeEs } from './home';
import { reportsEs } from './reports';
import { noticesEs } from './notices';
import { customerEs } from './customer';

export const spanishAreas = {
  common: commonEs,
  account: accountEs,
  settings: settingsEs,
  crew: crewEs,
  queue: queueEs,
  tracking: trackingEs,
  checkIn: checkInEs,
  map: mapEs,
  filters: filtersEs,
  deliveries: deliveriesEs,
  deliveryForm: deliveryFormEs,
  deliveryRecord: deliveryRecordEs,
  proof: proofEs,
  trips: tripsEs,
  tripPlanner: tripPlannerEs,
  fleet: fleetEs,
  home: homeEs,
  reports: reportsEs,
  notices: noticesEs,
  customer: customerEs,
};
