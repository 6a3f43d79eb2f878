import { AXES, type Axis, type Scores } from '@sherbet/core/axes';

export interface Point {
  x: number;
  y: number;
}

/** Where an axis's spoke is at `distance` from the centre. The first points up, the rest follow clockwise. */
export function onSpoke(axis: Axis, distance: number): Point {
  const angle = (AXES.indexOf(axis) * Math.PI) / 3;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

/** Zero lies on a small inner hexagon, so that six zeros still make a shape and six separate dots. */
const ZERO_RING = 0.14;

export const reachOf = (score: number, radius: number): number =>
  radius * (ZERO_RING + ((1 - ZERO_RING) * score) / 100);

export const outline = (scoreOf: Scores | number, radius: number): string =>
  AXES.map((axis) => onSpoke(axis, reachOf(typeof scoreOf === 'number' ? scoreOf : scoreOf[axis], radius)))
    .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`)
    .join(' ');
