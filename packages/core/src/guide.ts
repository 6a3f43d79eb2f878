export const GUIDE_SECTIONS = ['learning', 'health', 'emotions', 'relationships'] as const;
export type GuideSection = (typeof GUIDE_SECTIONS)[number];

export const ACTION_MARKS = ['helped', 'not_helped', 'not_tried'] as const;
export type ActionMark = (typeof ACTION_MARKS)[number];

export function mapSections<T>(valueOf: (section: GuideSection) => T): Record<GuideSection, T> {
  return Object.fromEntries(GUIDE_SECTIONS.map((section) => [section, valueOf(section)])) as Record<
    GuideSection,
    T
  >;
}

export const REPORT_SECTIONS = [
  'personality',
  'talents',
  'learningStyle',
  'strengths',
  'growthPoints',
  'careers',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];
