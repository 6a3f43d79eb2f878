import type { ReactNode } from 'react';
import { useKorean } from '../../locales/KoreanContext';
import { COLOURS } from '../../styles/tokens';
import { AppText, Eyebrow, SoftText } from '../basics/AppText';
import { Inset } from '../basics/Card';

/** Notes that another phone wrote for the same day. */
export function OtherNotes({ notes, hint }: { notes: string[]; hint?: string }): ReactNode {
  const t = useKorean();
  if (notes.length === 0) return null;
  return (
    <Inset hue={COLOURS.lemon}>
      <Eyebrow colour={COLOURS.lemon.text}>{t('checkIn.otherNotes')}</Eyebrow>
      {notes.map((note) => (
        <AppText key={note} size="small" selectable>
          {note}
        </AppText>
      ))}
      {hint && <SoftText size="caption">{hint}</SoftText>}
    </Inset>
  );
}
