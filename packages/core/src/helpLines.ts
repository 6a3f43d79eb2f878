import type { Concern } from './safety/concerns';

/** When the numbers below were gathered. The operator confirms them before each release. */
export const HELP_LINES_AS_OF = '2027년 1월';

/** Most urgent first. */
export const HELP_LINES = [
  { number: '112', name: '경찰', note: '지금 위험할 때, 아동학대 신고' },
  { number: '119', name: '구급', note: '다쳤거나 약을 많이 먹었을 때' },
  { number: '109', name: '자살예방 상담', note: '24시간' },
  { number: '1577-0199', name: '정신건강 위기상담', note: '24시간' },
  { number: '1388', name: '청소년·부모 상담', note: '24시간, 휴대폰은 지역번호를 먼저 눌러요' },
  { number: '1366', name: '가정폭력·성폭력 상담', note: '24시간' },
  { number: '117', name: '학교폭력 상담·신고', note: '24시간' },
  { number: '1577-4206', name: '가족 상담', note: '오전 8시~밤 10시' },
] as const;
export type HelpLine = (typeof HELP_LINES)[number];
type HelpNumber = HelpLine['number'];

// Many calls to 109 go unanswered, so it never stands without 1577-0199.
const LINES_BY_CONCERN: Record<Concern, HelpNumber[]> = {
  suicide: ['109', '1577-0199', '112', '119'],
  self_harm: ['119', '109', '1577-0199', '1388'],
  parent_crisis: ['109', '1577-0199', '112', '119'],
  physical_abuse: ['112', '119', '1366'],
  sexual_abuse: ['112', '1366'],
  emotional_abuse: ['112', '1388', '1577-4206'],
  neglect: ['112', '119', '1577-4206'],
  grooming: ['112', '1366', '1388'],
  bullying: ['117', '1388', '112'],
  domestic_violence: ['112', '119', '1366'],
};
const GENERAL_LINES: HelpNumber[] = ['112', '119', '109', '1577-0199', '1388'];

/** With no named concern, as when only the model raised the flag, the general lines. */
export function helpLinesFor(concerns: readonly Concern[]): HelpLine[] {
  const numbers =
    concerns.length === 0 ? GENERAL_LINES : concerns.flatMap((concern) => LINES_BY_CONCERN[concern]);
  return [...new Set(numbers)].flatMap((number) => HELP_LINES.filter((line) => line.number === number));
}
