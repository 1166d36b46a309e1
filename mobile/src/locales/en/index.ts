import { commonEn } from './common';
import { accountEn } from './account';
import { settingsEn } from './settings';
import { crewEn } from './crew';
import { queueEn } from './queue';
import { trackingEn } from './tracking';
import { checkInEn } from './check-in';
import { mapEn } from './map';
import { planningEn } from './planning';
import { fleetEn } from './fleet';
import { homeEn } from './home';
import { evidenceEn } from './evidence';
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
  planning: planningEn,
  fleet: fleetEn,
  home: homeEn,
  evidence: evidenceEn,
  reports: reportsEn,
  notices: noticesEn,
  customer: customerEn,
};
