import { commonEn } from './common';
import { accountEn } from './account';
import { settingsEn } from './settings';
import { crewEn } from './crew';
import { queueEn } from './queue';
import { trackingEn } from './tracking';
import { checkInEn } from './check-in';
import { mapEn } from './map';
import { filtersEn } from './filters';
import { deliveriesEn } from './deliveries';
import { deliveryFormEn } from './delivery-form';
import { deliveryRecordEn } from './delivery-record';
import { proofEn } from './proof';
import { tripsEn } from './trips';
import { tripPlannerEn } from './trip-planner';
import { fleetEn } from './fleet';
import { homeEn } from './home';
import { reportsEn } from './reports';
import { noticesEn } from './notices';
import { customerEn } from './customer';

export const englishAreas = {
  common: commonEn,
  account: accountEn,
  settings: settingsEn,
  crew: crewEn,
  queue: queueEn,
  tracking: trackingEn,
  checkIn: checkInEn,
  map: mapEn,
  filters: filtersEn,
  deliveries: deliveriesEn,
  deliveryForm: deliveryFormEn,
  deliveryRecord: deliveryRecordEn,
  proof: proofEn,
  trips: tripsEn,
  tripPlanner: tripPlannerEn,
  fleet: fleetEn,
  home: homeEn,
  reports: reportsEn,
  notices: noticesEn,
  customer: customerEn,
};
