import cues from '../content/vocabulary/intentCues.json';
import { compileAny } from './cue';
import { namesTrouble } from './cueScores';
import { normalize } from './normalize';

const isMedical = compileAny(cues.medical);
const isAche = compileAny(cues.ache);
const hasAcheContext = compileAny(cues.acheContext);
const isFollowUp = compileAny(cues.followUp);
const refersToAdvice = compileAny(cues.refersToAdvice);
const isThanks = compileAny(cues.thanks);
const isSettled = compileAny(cues.settled);
const isAsking = compileAny(cues.asking);
/** Nods made of bare consonants or emoji, which normalizing would erase. */
const WORDLESS_THANKS = /^(?:ㄱㅅ|ㅇㅋ|ㅇㅇ|ㄳ|👍|🙏|👌|❤|😊)[^\p{Lo}]*$|^(?:ㄱㅅ){2}$/u;

/** What a message wants, apart from its topic. Null is an ordinary question. */
export function readIntent(text: string): 'medical' | 'follow_up' | 'thanks' | null {
  const message = normalize(text);
  if (message === '') return WORDLESS_THANKS.test(text.trim()) ? 'thanks' : null;
  // An ache that comes only with school or a test belongs to that topic.
  if (isMedical(message) || (isAche(message) && !hasAcheContext(message))) return 'medical';

  const onlyThanks = isThanks(message) && !text.includes('?') && !isAsking(message);
  // Good news, or a promise to try, may mention the old trouble without asking anything.
  if (onlyThanks && isSettled(message)) return 'thanks';

  const pointsBack = refersToAdvice(message);
  // "숙제를 시켜 봐도 소용없어요" opens a topic of its own, unless it points back at the advice.
  if (namesTrouble(message) && !pointsBack) return null;
  if (isFollowUp(message)) return 'follow_up';
  if (onlyThanks) return 'thanks';
  return pointsBack ? 'follow_up' : null;
}
