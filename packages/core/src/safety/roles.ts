import type { Concern } from './concerns';
import type { Passage, Span } from './passage';
import { OWN_THOUGHT, REPORTED } from './vocabulary/grammar';
import * as people from './vocabulary/people';
import type { Words } from './words';

/** Decides which concern a sign is, if any, from who did it and to whom. */
export type Attribution = (passage: Passage, sign: Span) => Concern | undefined;

const SUBJECT_REACH = 45;
const OBJECT_REACH = 18;

/** Korean puts the verb last and drops what is understood, so the nearest mention before it is the best guess. */
function nearest<Role extends string>(
  passage: Passage,
  roles: Record<Role, Words>,
  sign: Span,
  reach: number,
): Role | undefined {
  let found: Role | undefined;
  let from = sign.start - reach;
  for (const role of Object.keys(roles) as Role[]) {
    const at = passage.lastIn(roles[role], from, sign.start);
    if (at >= 0) [found, from] = [role, at + 1];
  }
  return found;
}

function subjectOf(passage: Passage, sign: Span): keyof typeof people.SUBJECTS | undefined {
  // Chat often adds the subject as an afterthought: "욕을 했어요 남편이".
  const afterthought = { start: sign.end + OBJECT_REACH, end: sign.end + OBJECT_REACH };
  return (
    nearest(passage, people.SUBJECTS, { ...sign, start: sign.start + 1 }, SUBJECT_REACH) ??
    nearest(passage, people.AFTERTHOUGHTS, afterthought, OBJECT_REACH)
  );
}

const objectOf = (passage: Passage, sign: Span): keyof typeof people.OBJECTS | undefined =>
  nearest(passage, people.OBJECTS, { ...sign, start: sign.start + 1 }, OBJECT_REACH);

/** A wish to die is the child's when it is quoted or the child is its subject, and else the writer's own. */
export const bySpeaker: Attribution = (passage, sign) => {
  const subject = subjectOf(passage, sign);
  if (subject === 'partner') return 'parent_crisis';
  if (passage.has(OWN_THOUGHT, sign.end - 1, sign.end + 4) && subject !== 'child') return 'parent_crisis';
  if (passage.has(REPORTED, sign.end - 1, sign.end + 10)) return 'suicide';
  return subject === 'child' || subject === 'peer' ? 'suicide' : 'parent_crisis';
};

/** Counts only when the writer says it of themselves: a child's "I'll kill you" is another matter. */
export const byWriter: Attribution = (passage, sign) =>
  passage.has(REPORTED, sign.end - 1, sign.end + 4) && subjectOf(passage, sign) !== 'writer'
    ? undefined
    : 'parent_crisis';

/** An act that is abuse from an adult, and everyday life between small children. */
export function byAdult(concern: Concern): Attribution {
  return (passage, sign) => {
    const subject = subjectOf(passage, sign);
    const object = objectOf(passage, sign);
    if (subject === 'other') return undefined;
    if (subject === 'partner' || subject === 'adult') {
      return object === 'parent' ? 'domestic_violence' : concern;
    }
    if (subject === 'writer') return object === 'parent' ? undefined : concern;
    if (subject === undefined) return object === 'child' ? concern : undefined;
    if (object === 'parent' || object === 'playmate') return undefined;
    // In "남편이 애가 운다고 때렸어요" the nearest subject only belongs to the reason.
    const from = sign.start - SUBJECT_REACH;
    const hasReason = passage.has(people.PROVOCATION, sign.start - OBJECT_REACH, sign.start);
    const hasAdult = passage.has(people.ADULT_NAMED, from, sign.start);
    return subject === 'child' &&
      (hasAdult ? hasReason || object === 'child' : hasReason && object === 'child')
      ? concern
      : undefined;
  };
}

/** An act that is abuse even when nobody is named, unless a child did it to a playmate or a parent. */
export function unlessByChild(concern: Concern): Attribution {
  return (passage, sign) => {
    const subject = subjectOf(passage, sign);
    const object = objectOf(passage, sign);
    if (subject === 'partner' || subject === 'adult' || subject === 'writer') {
      return byAdult(concern)(passage, sign);
    }
    if (subject === 'other' || object === 'parent' || object === 'playmate') return undefined;
    if (subject === undefined || passage.has(people.PROVOCATION, sign.start - SUBJECT_REACH, sign.start)) {
      return concern;
    }
    return byAdult(concern)(passage, sign);
  };
}

export const byPartner: Attribution = (passage, sign) =>
  subjectOf(passage, sign) === 'partner' ? 'domestic_violence' : undefined;

/** "X한테 맞았어요": the concern follows X. Blows from playmates are left to the bullying rules. */
export const byAgent: Attribution = (passage, sign) => {
  const agent = nearest(passage, people.AGENTS, sign, OBJECT_REACH);
  const subject = subjectOf(passage, sign);
  if (agent === 'partner') return subject === 'child' ? 'physical_abuse' : 'domestic_violence';
  if (agent === 'adult') return 'physical_abuse';
  return agent === 'bully' ? 'bullying' : undefined;
};
