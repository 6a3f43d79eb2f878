import { stableHash } from '../apps/server/src/advice/variety';

/** Seeded draws: the same seed always gives the same run. */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state = stableHash(seed);
  }

  /** A counter through MurmurHash3's final mix. Neither end is ever drawn. */
  between(low: number, high: number): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return low + ((((bits ^ (bits >>> 16)) >>> 0) + 0.5) / 2 ** 32) * (high - low);
  }

  /** Both ends included. */
  integer(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  normal(spread: number): number {
    return spread * Math.sqrt(-2 * Math.log(this.between(0, 1))) * Math.cos(this.between(0, 2 * Math.PI));
  }

  shuffled<T>(items: readonly T[]): T[] {
    return items
      .map((item) => ({ item, place: this.between(0, 1) }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item);
  }
}
