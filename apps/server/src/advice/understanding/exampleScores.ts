import { TOPICS, type Topic } from '@sherbet/core/topics';
import examples from '../content/vocabulary/examples.json';
import { normalize } from './normalize';

const EXAMPLES: Record<Topic | 'none', string[]> = examples;
const LABELS = [...TOPICS, 'none'] as const;
const SMOOTHING = 0.15;

/** Runs of one to three syllables. Spaces are dropped, since parents place them freely. */
function gramsOf(message: string): Set<string> {
  const letters = message.replaceAll(' ', '');
  const grams = new Set<string>();
  for (let end = 1; end <= letters.length; end++)
    for (let size = 1; size <= Math.min(3, end); size++) grams.add(letters.slice(end - size, end));
  return grams;
}

/** Naive Bayes: each gram's log likelihood under each label, centred on zero. */
function train(): Map<string, number[]> {
  const counts = new Map<string, number[]>();
  const totals = LABELS.map((label, index) => {
    const grams = EXAMPLES[label].flatMap((example) => [...gramsOf(normalize(example))]);
    for (const gram of grams) {
      const row = counts.get(gram) ?? LABELS.map(() => 0);
      row[index] = (row[index] ?? 0) + 1;
      counts.set(gram, row);
    }
    return grams.length;
  });
  const meanTotal = mean(totals);
  for (const [gram, row] of counts) {
    const logs = row.map((count, index) => Math.log((count * meanTotal) / (totals[index] ?? 1) + SMOOTHING));
    const centre = mean(logs);
    // A gram that many labels share is an ending or a filler, and says little.
    const spread = row.filter(Boolean).length;
    counts.set(
      gram,
      logs.map((log) => (log - centre) / Math.sqrt(spread)),
    );
  }
  return counts;
}

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

let model: Map<string, number[]> | undefined;

/** How much a message resembles each topic's examples, in the order of TOPICS, and last the off-topic ones. */
export function exampleScores(message: string): number[] {
  const weights = (model ??= train());
  const grams = [...gramsOf(message)];
  const rows = grams.map((gram) => weights.get(gram)).filter((row) => row !== undefined);
  const scale = Math.sqrt(Math.max(grams.length, 12));
  return LABELS.map((_label, index) => rows.reduce((sum, row) => sum + (row[index] ?? 0), 0) / scale);
}
