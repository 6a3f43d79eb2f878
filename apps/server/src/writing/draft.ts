import type { Scores } from '@sherbet/core/axes';
import type { TextKind } from '../jobs/jobQueue';

export type Texts = Record<string, string>;

/**
 * A plan in the built-in writer's words. It is the finished text without a model, and the model's
 * brief with one. The child is the token {아이}: a draft holds no name, birth date or id.
 */
export interface Draft<Wording extends Texts = Texts> {
  kind: TextKind;
  age: number;
  scores: Scores | null;
  texts: Wording;
}
