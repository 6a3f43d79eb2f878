import { normalise, type Normalised } from './normalise';
import { compile, type Words } from './words';

export interface Span {
  start: number;
  end: number;
}

/** One message. Positions count letters only. */
export class Passage {
  private readonly text: Normalised;
  /** Kept, so that many signs in one message do not each search it again. */
  private readonly starts = new Map<Words, Set<number>>();

  constructor(text: string) {
    this.text = normalise(text);
  }

  find(words: Words): Span[] {
    const { anywhere, atWordStart } = compile(words);
    const spans: Span[] = [];
    if (anywhere) this.scan(anywhere, false, spans);
    if (atWordStart) this.scan(atWordStart, true, spans);
    return spans;
  }

  /** Where the last of the words starts in `from` up to but not including `to`, or -1. */
  lastIn(words: Words, from: number, to: number): number {
    let starts = this.starts.get(words);
    if (!starts) {
      starts = new Set(this.find(words).map((span) => span.start));
      this.starts.set(words, starts);
    }
    for (let at = to - 1; starts.size > 0 && at >= Math.max(from, 0); at--) if (starts.has(at)) return at;
    return -1;
  }

  has(words: Words, from: number, to: number): boolean {
    return this.lastIn(words, from, to) >= 0;
  }

  private scan(pattern: RegExp, atWordStart: boolean, spans: Span[]): void {
    const { letters, mayStartWord } = this.text;
    pattern.lastIndex = 0;
    for (let match = pattern.exec(letters); match; match = pattern.exec(letters)) {
      if (!atWordStart || mayStartWord[match.index])
        spans.push({ start: match.index, end: pattern.lastIndex });
      else pattern.lastIndex = match.index + 1;
    }
  }
}
