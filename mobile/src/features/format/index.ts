import { useMemo } from 'react';
import { useSpokenLanguage } from '../../locales';
import { useSession } from '../../store/session';
import { formatDistance, formatDuration } from './amounts';
import { companyTime, type CompanyTime } from './company-time';

export interface Formats extends CompanyTime {
  distance: (metres: number) => string;
  duration: (seconds: number) => string;
}

export function useFormats(): Formats {
  const language = useSpokenLanguage();
  const offsets = useSession((session) => session.account?.company?.zoneOffsets);
  return useMemo(
    () => ({
      ...companyTime(offsets ?? [], language),
      distance: (metres) => formatDistance(metres, language),
      duration: formatDuration,
    }),
    [offsets, language],
  );
}
