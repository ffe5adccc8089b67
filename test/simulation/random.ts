import { createHash } from 'node:crypto'

/** A deterministic random stream: SHA-256 of the seed and a counter. */
export class Random {
  private counter = 0

  constructor(private readonly seed: string) {}

  /** In [0, 1). */
  private drawFraction(): number {
    const digest = createHash('sha256')
      .update(`${this.seed}:${this.counter++}`)
      .digest()
    return digest.readUInt32BE() / 2 ** 32
  }

  /** Includes both `min` and `max`. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1))
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability
  }

  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)]!
  }

  /** At least `minCount` distinct items, in random order. */
  pickSubset<Item>(items: readonly Item[], minCount: number): Item[] {
    const remaining = [...items]
    return Array.from(
      { length: this.drawInteger(minCount, items.length) },
      () => remaining.splice(this.drawInteger(0, remaining.length - 1), 1)[0]!,
    )
  }

  pickWeighted<Item>(items: readonly Item[], getWeight: (item: Item) => number): Item {
    const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0)
    let threshold = this.drawFraction() * totalWeight
    for (const item of items) {
      threshold -= getWeight(item)
      if (threshold < 0) return item
    }
    return items.at(-1)!
  }
}
