import { compileAny } from './cue';
import { normalize } from './normalize';

const isMedical = compileAny(['열이 나|기침|영양제|해열제|자폐|adhd|발달 지연']);
const isFollowUp = compileAny(['봤는데|소용 없|다른 방법|똑같아요|더 알려']);
const isThanks = compileAny(['감사합니다$|고마워요$|고맙습니다$']);

export function readIntent(text: string): 'medical' | 'follow_up' | 'thanks' | null {
  const message = normalize(text);
  if (isMedical(message)) return 'medical';
  if (isFollowUp(message)) return 'follow_up';
  return isThanks(message) ? 'thanks' : null;
}
