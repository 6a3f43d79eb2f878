import { adviceAge } from '@sherbet/core/age';
import { koreaDay } from '@sherbet/core/calendar';
import type { ReportSection } from '@sherbet/core/guide';
import { eq } from 'drizzle-orm';
import { planReport } from '../../advice/planReport';
import { variantPicker } from '../../advice/variety';
import { reports } from '../../db/schema';
import { wordReport } from '../../writing/builtIn/wordReport';
import { presentSubmitted } from '../observations/queries';
import type { PreparedText, TextSource } from '../texts/textSource';

export const reportSource: TextSource = {
  kind: 'report',
  table: reports,
  async prepare({ db }, id): Promise<PreparedText<typeof reports, Record<ReportSection, string>> | null> {
    const row = await db.query.reports.findFirst({
      where: eq(reports.id, id),
      with: { set: true, child: true },
    });
    const set = presentSubmitted(row?.set);
    if (!row || !set) return null;
    const age = adviceAge(row.child.birthDate, koreaDay(row.set.editedAt.getTime()));
    const texts = wordReport(planReport(set, variantPicker(set.id, row.attempt)));
    return { draft: { kind: 'report', age, scores: set.scores, texts }, columns: (content) => ({ content }) };
  },
};
