import { companyBody, type CompanyBody, type Session } from '@fleet/domain/wire/accounts';
import type { Paged } from '@fleet/domain/wire/fields';
import type { UseQueryResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { callServer } from '../../api/http';
import type { Choice } from '../../components';
import { beginSession } from '../../store/session';
import { useServerQuery } from '../data';
import { useCheckedForm, type CheckedForm } from '../forms';
import { useAccount } from './use-account';

export const deviceZone = (): string => getCalendars()[0]?.timeZone ?? '';

export const zoneChoice = (zone: string): Choice<string> => ({ value: zone, label: zone.replaceAll('_', ' ') });

export const useTimeZones = (): UseQueryResult<Paged<string>> => useServerQuery('/time-zones');

export function useCompanyForm(): CheckedForm<CompanyBody> {
  const { server } = useAccount();
  return useCheckedForm({
    schema: companyBody,
    defaults: { name: '', timeZone: deviceZone() },
    send: async (body) => beginSession(server, await callServer<Session>('POST', '/companies', { body })),
  });
}
