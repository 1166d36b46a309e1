import { useQuery } from '@tanstack/react-query';
import type { PopUpPermission } from '../../services/pop-up-types';
import { popUpDevice } from '../../services/pop-ups';
import { serverCache } from '../data';

const PERMISSION_KEY = ['pop-up-permission'];

/** Read again on each return to the app, since it is changed in the system's settings. */
export const usePopUpPermission = (): PopUpPermission | undefined =>
  useQuery({ queryKey: PERMISSION_KEY, queryFn: popUpDevice.readPermission }).data;

export async function askForPopUps(): Promise<void> {
  serverCache.setQueryData(PERMISSION_KEY, await popUpDevice.askPermission());
}
