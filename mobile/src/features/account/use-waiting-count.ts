import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { countWaitingItems } from '../../sync/waiting-items';

/** How many crew actions wait on this device, whoever they belong to. */
export const useWaitingCount = (): number =>
  useQuery({ queryKey: ['waiting on this device'], queryFn: countWaitingItems, enabled: useIsFocused() }).data ?? 0;
