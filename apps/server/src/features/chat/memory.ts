import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { chatMemories } from '../../db/schema';
import { summariseAdvice } from '../../writing/builtIn/wordChat';
import type { Services } from '../services';

/** More than the library holds for one age, so built-in advice is never forgotten by its own weight. */
const ADVICE_REMEMBERED = 200;

export interface ChatMemory {
  summary: string;
  adviceGiven: string[];
}

export async function readMemory({ db, cipher }: Services, childId: string): Promise<ChatMemory> {
  const [row] = await db.select().from(chatMemories).where(eq(chatMemories.childId, childId));
  if (!row) return { summary: '', adviceGiven: [] };
  const adviceGiven = z.array(z.string()).parse(JSON.parse(cipher.open(row.adviceGiven, childId)));
  return { summary: cipher.open(row.summary, childId), adviceGiven };
}

/** Without a summary from the model, the built-in writer makes one from the advice. */
export async function extendMemory(
  services: Services,
  childId: string,
  newAdvice: string[],
  summary: string | null,
): Promise<void> {
  const { db, cipher, now } = services;
  const earlier = await readMemory(services, childId);
  const adviceGiven = [...new Set([...earlier.adviceGiven, ...newAdvice])].slice(-ADVICE_REMEMBERED);
  const memory = {
    summary: cipher.seal(summary ?? summariseAdvice(adviceGiven), childId),
    adviceGiven: cipher.seal(JSON.stringify(adviceGiven), childId),
    updatedAt: new Date(now()),
  };
  await db
    .insert(chatMemories)
    .values({ childId, ...memory })
    .onConflictDoUpdate({ target: chatMemories.childId, set: memory });
}
