const LONGEST_NAME = 30;

/** A customer's name, cut so that a button that holds it stays within two lines on a small phone. */
export function shortName(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_NAME
    ? `${letters
        .slice(0, LONGEST_NAME - 1)
        .join('')
        .trimEnd()}…`
    : name;
}
