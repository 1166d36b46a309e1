import type { Invitation } from '@fleet/domain/wire/fleet';
import { callServer } from '../../api/http';
import { personPath } from '../data/record-paths';

/** A new invitation code, which ends the person's earlier one. */
export const requestCode = (userId: string): Promise<Invitation> => callServer('POST', `${personPath(userId)}/invite`);
