/** Repeatable chance, so that every demo tells the same story. */
export class Chance {
  constructor(private state: number) {}

  between(low: number, high: number): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return low + ((high - low) * this.state) / 2 ** 32;
  }

  happens(odds: number): boolean {
    return this.between(0, 1) < odds;
  }

  oneOf<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.between(0, items.length))]!;
  }
}
