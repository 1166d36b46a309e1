import type { CrewRole } from '@fleet/domain/statuses';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Words } from '../../components';
import { useAccount } from '../account/use-account';
import { useFormats } from '../format';

interface CheckedInProps {
  trip: Trip;
  role: CrewRole | null;
  at: string;
  remembered: boolean;
}

/** Who checked in. Either crew member may take the signature on it. */
export function CheckedIn({ trip, role, at, remembered }: CheckedInProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormats().time(at);
  const person = role === 'helper' ? trip.helper : trip.driver;
  const own = useAccount().user.id === person?.id;
  const name = person?.name ?? t('checkIn.formerHelper');
  return (
    <Notice tone="green" message={own ? t('checkIn.byYou', { time }) : t('checkIn.byOther', { name, time })}>
      {remembered && <Words kind="note">{t('checkIn.remembered')}</Words>}
    </Notice>
  );
}
