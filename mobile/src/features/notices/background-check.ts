import { onWakeUp } from '../../services/wake-ups';
import { announceNewNotices } from './announce';

onWakeUp('notices', announceNewNotices);
