import { definePeriodicCheck } from '../../services/periodic-check';
import { announceNewNotices } from './announce';

definePeriodicCheck(announceNewNotices);
