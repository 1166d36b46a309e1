import type { Language } from '../statuses.ts';

/** "85 m", "1.2 km", "14 km" */
export function formatDistance(metres: number, language: Language): string {
  if (Math.round(metres) < 1000) return `${Math.round(metres)} m`;
  return `${(metres / 1000).toLocaleString(language, { maximumFractionDigits: metres < 10_000 ? 1 : 0 })} km`;
}
