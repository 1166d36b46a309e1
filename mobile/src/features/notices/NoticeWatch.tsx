import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { popUpDevice } from '../../services/pop-ups';
import { useSession } from '../../store/session';
import { useAccount } from '../account/use-account';
import { refreshServerData } from '../data';
import type { CustomerRoutes } from '../routes';
import { askForPopUps } from './use-pop-up-permission';
import { isTimeToAsk, watchNotices } from './watch-notices';

/** Runs beside the customer's and the dispatcher's screens, and draws nothing. */
export function NoticeWatch(): null {
  const navigation = useNavigation<NavigationProp<Pick<CustomerRoutes, 'Delivery'>>>();
  const { id: userId, popUps } = useAccount().user;
  const wantsPopUps = popUps.length > 0;

  useEffect(() => {
    const stop = watchNotices(refreshServerData);
    return () => {
      stop();
      // The next person on a shared device must not read this one's addresses.
      if (useSession.getState().account?.user.id !== userId) void popUpDevice.clear();
    };
  }, [userId]);

  useEffect(() => {
    if (wantsPopUps) void isTimeToAsk().then((due) => (due ? askForPopUps() : undefined));
  }, [wantsPopUps]);

  useEffect(() => popUpDevice.onOpened((id) => navigation.navigate('Delivery', { id })), [navigation]);

  return null;
}
