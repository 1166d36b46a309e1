import { useTranslation } from 'react-i18next';
import { useFormats } from '../format';

const NO_FIGURE = '–';

interface Figures {
  percent: (rate: number | null) => string;
  /** To the minute, for a bar. */
  rounded: (seconds: number | null) => string;
  /** To the second, where dwells are compared with the median. */
  exact: (seconds: number | null) => string;
}

export function useFigures(): Figures {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const rounded = (seconds: number | null): string => (seconds === null ? NO_FIGURE : duration(seconds));
  return {
    rounded,
    // One late delivery in a thousand must not read as 100%.
    percent: (rate) =>
      rate === null
        ? NO_FIGURE
        : t('reports.percent', { value: Math.min(Math.round(rate * 100), rate < 1 ? 99 : 100) }),
    exact(total) {
      const whole = Math.round(total ?? 0);
      const [minutes, seconds] = [Math.floor(whole / 60), whole % 60];
      return minutes > 0 && minutes < 60 && seconds > 0
        ? t('reports.minutesSeconds', { minutes, seconds })
        : rounded(total);
    },
  };
}
