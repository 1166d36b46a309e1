const LONGEST_NAME = 30;

/** A customer's name, cut after a word so that a button that holds it stays within two lines on a small phone. */
export function shortName(name: string): string {
  const letters = [...name];
  if (letters.length <= LONGEST_NAME) return name;
  const start = letters.slice(0, LONGEST_NAME).join('');
  return `${start.replace(/\s+\S{0,14}$/u, '')}…`;
}
