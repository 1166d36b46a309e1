import { MINUTE } from '@fleet/domain/time';
import { formatCalendarDate } from '@fleet/domain/wording/calendar';
import { useEffect, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Words } from '../../components';
import { useSpokenLanguage } from '../../locales';
import { useAccount } from '../account/use-account';
import { useFormats } from '../format';

const partOfDay = (time: string): 'morning' | 'afternoon' | 'evening' =>
  time < '12:00' ? 'morning' : time < '19:00' ? 'afternoon' : 'evening';

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const { user, company } = useAccount();
  const { now, wall } = useFormats();
  const [, drawAgain] = useReducer((minutes: number) => minutes + 1, 0);
  // Home stays open on a desk all day.
  useEffect(() => {
    const timer = setInterval(drawAgain, MINUTE);
    return () => clearInterval(timer);
  }, []);
  const { date, time } = wall(now());
  const longDate = formatCalendarDate(date, t('home.datePattern'), useSpokenLanguage());
  return (
    <Column gap="hair">
      <Words kind="headline">{t(`home.${partOfDay(time)}`, { name: user.name.split(' ')[0] })}</Words>
      <Words tone="soft">{`${company?.name} · ${longDate}`}</Words>
    </Column>
  );
}
