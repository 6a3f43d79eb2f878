import type { Axis } from '../axes';

export interface Statement {
  text: string;
  example: string;
}

export type ChildStatements = Record<Axis, [Statement, Statement, Statement, Statement, Statement]>;
export type ParentStatements = Record<Axis, [Statement, Statement]>;

export interface Sherbet {
  /** In the fixed axis order. */
  axes: [Axis, Axis];
  name: string;
  tagline: string;
  portrait: string;
}

export interface AxisNote {
  meaning: string;
  quietSide: string;
  triesWhenStrong: [string, string];
  triesWhenQuiet: [string, string];
}
