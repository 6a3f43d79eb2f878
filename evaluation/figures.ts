export interface Figure {
  name: string;
  /** A share, from 0 to 1. */
  value: number;
  target?: { atMost: number } | { atLeast: number };
}

export interface Subject {
  title: string;
  figures: Figure[];
}

export const shareOf = <T>(items: readonly T[], holds: (item: T) => boolean): number =>
  items.filter(holds).length / items.length;

/** A share of nothing is NaN, which meets no target. */
export function meetsTarget({ value, target }: Figure): boolean {
  if (!target) return true;
  return 'atMost' in target ? value <= target.atMost : value >= target.atLeast;
}

const percent = (share: number): string => `${(share * 100).toFixed(2)}%`.padStart(7);

function formatFigure(figure: Figure): string {
  const { name, value, target } = figure;
  const measured = `  ${name.padEnd(76)}${percent(value)}`;
  if (!target) return measured;
  const bound = 'atMost' in target ? `≤ ${percent(target.atMost)}` : `≥ ${percent(target.atLeast)}`;
  return `${measured}   ${bound}  ${meetsTarget(figure) ? 'met' : 'MISSED'}`;
}

export const formatSubject = ({ title, figures }: Subject): string =>
  [title, ...figures.map(formatFigure), ''].join('\n');
