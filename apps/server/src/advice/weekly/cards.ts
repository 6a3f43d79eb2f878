import { AXES } from '@sherbet/core/axes';
import { GUIDE_SECTIONS } from '@sherbet/core/guide';
import { NOTE_SUBJECTS } from '@sherbet/core/signals/noteSubjects';
import { z } from 'zod';
import infantEmotions from '../content/cards/infant-emotions.json';
import infantHealth from '../content/cards/infant-health.json';
import infantLearning from '../content/cards/infant-learning.json';
import infantRelationships from '../content/cards/infant-relationships.json';
import preschoolerEmotions from '../content/cards/preschooler-emotions.json';
import preschoolerHealth from '../content/cards/preschooler-health.json';
import preschoolerLearning from '../content/cards/preschooler-learning.json';
import preschoolerRelationships from '../content/cards/preschooler-relationships.json';
import schoolchildEmotions from '../content/cards/schoolchild-emotions.json';
import schoolchildHealth from '../content/cards/schoolchild-health.json';
import schoolchildLearning from '../content/cards/schoolchild-learning.json';
import schoolchildRelationships from '../content/cards/schoolchild-relationships.json';
import teenEmotions from '../content/cards/teen-emotions.json';
import teenHealth from '../content/cards/teen-health.json';
import teenLearning from '../content/cards/teen-learning.json';
import teenRelationships from '../content/cards/teen-relationships.json';
import toddlerEmotions from '../content/cards/toddler-emotions.json';
import toddlerHealth from '../content/cards/toddler-health.json';
import toddlerLearning from '../content/cards/toddler-learning.json';
import toddlerRelationships from '../content/cards/toddler-relationships.json';

export const APPROACH_LABELS = {
  play: '놀이로 풀기',
  talk: '이야기 나누기',
  routine: '일과로 만들기',
  choice: '아이가 고르게 하기',
  movement: '몸 움직이기',
  making: '그리고 만들기',
  noticing: '알아봐 주기',
  modelling: '먼저 보여 주기',
  setting: '환경 바꾸기',
  rest: '함께 쉬기',
} as const;
export type Approach = keyof typeof APPROACH_LABELS;

/** What in the check-ins a card answers. */
const cueSchema = z.enum([
  ...(['mood_down', 'mood_up', 'mood_swings', 'weekday'] as const),
  ...(['sleep_down', 'energy_down', 'body_up', 'body_swings', 'sleep_mood'] as const),
  ...NOTE_SUBJECTS,
]);
export type Cue = z.infer<typeof cueSchema>;

const cardSchema = z.object({
  id: z.string(),
  section: z.enum(GUIDE_SECTIONS),
  ages: z.tuple([z.int(), z.int()]),
  axis: z.enum(AXES).nullable(),
  use: z.enum(['strength', 'grow']).nullable(),
  cue: cueSchema.nullable(),
  approach: z.enum(Object.keys(APPROACH_LABELS) as Approach[]),
  minutes: z.int().min(1).max(14),
  title: z.string(),
  action: z.string(),
  benefit: z.string(),
  say: z.string(),
});
export type Card = z.infer<typeof cardSchema>;

/** Stored guides and marks refer to cards by id, so an id is never reused. */
export const CARDS: readonly Card[] = z.array(cardSchema).parse(
  [
    [infantLearning, infantHealth, infantEmotions, infantRelationships],
    [toddlerLearning, toddlerHealth, toddlerEmotions, toddlerRelationships],
    [preschoolerLearning, preschoolerHealth, preschoolerEmotions, preschoolerRelationships],
    [schoolchildLearning, schoolchildHealth, schoolchildEmotions, schoolchildRelationships],
    [teenLearning, teenHealth, teenEmotions, teenRelationships],
  ].flat(2),
);

export const CARDS_BY_ID: ReadonlyMap<string, Card> = new Map(CARDS.map((card) => [card.id, card]));
