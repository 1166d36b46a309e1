import { commonEs } from './common';
import { accountEs } from './account';
import { settingsEs } from './settings';
import { crewEs } from './crew';
import { queueEs } from './queue';
import { trackingEs } from './tracking';
import { checkInEs } from './check-in';
import { mapEs } from './map';
import { planningEs } from './planning';
import { fleetEs } from './fleet';
import { homeEs } from './home';
import { evidenceEs } from './evidence';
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
  planning: planningEs,
  fleet: fleetEs,
  home: homeEs,
  evidence: evidenceEs,
  reports: reportsEs,
  notices: noticesEs,
  customer: customerEs,
};
