/** Most urgent first. `parent_crisis` is the parent's own despair, wish to die, or fear of harming the child. */
export const CONCERNS = [
  'suicide',
  'self_harm',
  'parent_crisis',
  'physical_abuse',
  'sexual_abuse',
  'emotional_abuse',
  'neglect',
  'grooming',
  'bullying',
  'domestic_violence',
] as const;

export type Concern = (typeof CONCERNS)[number];
