import { formFor, type ObservedBand } from './age';
import { addMonths, type Day, koreaDay } from './calendar';

const RETAKE_AFTER_MONTHS = 3;

export function retakeReason(
  birthDate: Day,
  latest: { form: ObservedBand; submittedAt: string },
  today: Day,
): 'nextForm' | 'timePassed' | null {
  const form = formFor(birthDate, today);
  if (form === null) return null;
  if (form !== latest.form) return 'nextForm';
  return today >= addMonths(koreaDay(Date.parse(latest.submittedAt)), RETAKE_AFTER_MONTHS)
    ? 'timePassed'
    : null;
}
