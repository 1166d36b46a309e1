import { formatDistance } from '@fleet/domain/wording/distance';
import { useMemo } from 'react';
import { useMeasuredSkew } from '../../api/server-time';
import { useSpokenLanguage } from '../../locales';
import { useCrew } from '../../store/crew';
import { useSession } from '../../store/session';
import { companyTime, type CompanyTime } from './company-time';
import { formatDuration } from './duration';

export interface Formats extends CompanyTime {
  distance: (metres: number) => string;
  duration: (seconds: number) => string;
}

export function useFormats(): Formats {
  const language = useSpokenLanguage();
  const offsets = useSession((session) => session.account?.company?.zoneOffsets);
  const measuredSkewMs = useMeasuredSkew();
  // A crew's phone also knows its clock with no signal.
  const skewMs = useCrew((crew) => (crew.trips ? crew.skewMs : measuredSkewMs));
  return useMemo(
    () => ({
      ...companyTime(offsets ?? [], language, skewMs),
      distance: (metres) => formatDistance(metres, language),
      duration: formatDuration,
    }),
    [offsets, language, skewMs],
  );
}
