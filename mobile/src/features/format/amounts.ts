import type { Language } from '@fleet/domain/statuses';

/** "85 m", "1.2 km", "14 km" */
export function formatDistance(metres: number, language: Language): string {
  if (Math.round(metres) < 1000) return `${Math.round(metres)} m`;
  return `${(metres / 1000).toLocaleString(language, { maximumFractionDigits: metres < 10_000 ? 1 : 0 })} km`;
}

/** "40 s", "12 min", "2 h 5 min". The symbols are the same in each of our languages. */
export function formatDuration(seconds: number): string {
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}
