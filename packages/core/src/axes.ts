/** The fixed order: it lays out stored answers and the hexagon's spokes, and breaks ties. */
export const AXES = [
  'leadership',
  'sociability',
  'creativity',
  'inquisitiveness',
  'perseverance',
  'empathy',
] as const;

export type Axis = (typeof AXES)[number];
export type Scores = Record<Axis, number>;

export const AXIS_LABELS: Record<Axis, string> = {
  leadership: '리더십',
  sociability: '사회성',
  creativity: '창의성',
  inquisitiveness: '탐구심',
  perseverance: '끈기',
  empathy: '공감',
};

export function mapAxes<T>(valueOf: (axis: Axis, index: number) => T): Record<Axis, T> {
  return Object.fromEntries(AXES.map((axis, index) => [axis, valueOf(axis, index)])) as Record<Axis, T>;
}
