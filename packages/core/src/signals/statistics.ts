/** The day-to-day spread assumed for a child, and how many days of evidence that assumption is worth. */
const TYPICAL_SPREAD = 0.85;
const ASSUMPTION_DAYS = 12;

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);
export const mean = (values: readonly number[]): number => sum(values) / values.length;
export const toTenths = (value: number): number => Math.round(value * 10) / 10;

function squaredDeviations(values: readonly number[]): number {
  const centre = mean(values);
  return sum(values.map((value) => (value - centre) ** 2));
}

/**
 * How many standard errors the mean of `sample` lies above that of `others`. The spread is drawn toward
 * a typical one, so a few identical ratings cannot make a small change look certain.
 */
export function standardGap(sample: readonly number[], others: readonly number[]): number {
  const variance =
    (squaredDeviations(sample) + squaredDeviations(others) + ASSUMPTION_DAYS * TYPICAL_SPREAD ** 2) /
    (sample.length + others.length - 2 + ASSUMPTION_DAYS);
  return (mean(sample) - mean(others)) / Math.sqrt(variance * (1 / sample.length + 1 / others.length));
}
