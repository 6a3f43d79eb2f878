import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { rowsOf } from '../../../apps/server/test/support/scenario';
import type { Arrival, Entry, Story } from './story';

const groupedBy = <Field extends keyof Entry>(entries: Entry[], field: Field) =>
  new Map(entries.map((entry) => [entry[field], entries.filter((other) => other[field] === entry[field])]));

const isOf = (entry: Entry) => (arrival: Arrival) =>
  arrival.subject === entry.subject && isDeepStrictEqual(arrival.input, entry.write.input);

const wasAccepted = ({ arrivals }: Story, entry: Entry) =>
  arrivals.filter(isOf(entry)).some(({ reply }) => reply);

const standsRefused = ({ phones }: Story, { write }: Entry) =>
  phones.some(({ queue }) => queue.some((one) => one.refusal && isDeepStrictEqual(one.write, write)));

/** An edit counts from its stamp, or from its arrival if a fast clock dated it later than that. */
const timeOf = ({ input, at }: Arrival, stamp = Date.parse(input.editedAt)) => Math.min(stamp, at);

const latestBy = (arrivals: Arrival[], time: (arrival: Arrival) => number) =>
  arrivals.toSorted((a, b) => time(a) - time(b)).at(-1);

const acceptedFor = ({ arrivals }: Story, subject: string) =>
  arrivals.filter((arrival) => arrival.subject === subject && arrival.reply);

/** With true clocks the stamps are not consulted: the last thing that the parent did must stand. */
function latestInput(story: Story, subject: string, entries: Entry[]) {
  if (story.hasTrueClocks) return entries.findLast((entry) => wasAccepted(story, entry))?.write.input;
  return latestBy(acceptedFor(story, subject), timeOf)?.input;
}

function checkDay(story: Story, subject: string, entries: Entry[], child: any) {
  const rows = child.checkIns.filter(({ date }: any) => date === entries[0].write.date);
  const { mood, energy, sleep, note } = latestInput(story, subject, entries) ?? {};
  expect(rows, 'the latest edit wins, once').toMatchObject(
    mood ? [{ mood, energy, sleep, note: note || null }] : [],
  );

  const stored = rows.flatMap((row: any) => [row.note, ...row.otherNotes]).filter(Boolean);
  const written = entries.map(({ write }) => write.input.note);
  expect([...new Set(written)], 'no note is doubled or strays').toEqual(expect.arrayContaining(stored));
  expect(new Set(stored).size, 'no note is doubled').toBe(stored.length);
  const seen = entries.filter((entry) => wasAccepted(story, entry)).flatMap((entry) => entry.notesOnScreen);
  for (const entry of entries.filter(({ isSaved, write }) => isSaved && write.input.note)) {
    if (standsRefused(story, entry)) continue;
    expect([...stored, ...seen], 'no note vanishes unannounced').toContain(entry.write.input.note);
  }
}

function checkMark(story: Story, subject: string, entries: Entry[], child: any) {
  const action: any = Object.values(child.guide.actions).find(
    ({ id }: any) => id === entries[0].write.actionId,
  );
  expect(action.mark, 'the latest mark wins').toBe(latestInput(story, subject, entries)?.mark ?? null);
}

function checkDraft(story: Story, entries: Entry[], arrivals: Arrival[], row: any) {
  for (const [slot, taps] of groupedBy(entries, 'slot')) {
    const saved = taps.findLast(({ isSaved }) => isSaved);
    if (slot === undefined || !saved) continue;
    const given = ({ write }: Entry) => write.input.answers[slot];
    const stampOf = ({ input }: any) => input.answeredAt[slot];
    expect(row?.answered_at[slot], 'a saved answer is not lost').toBeGreaterThanOrEqual(
      Math.min(stampOf(saved.write), saved.at),
    );
    const answering = arrivals.filter(({ input }) => input.answers[slot]);
    const latest = latestBy(answering, (arrival) => timeOf(arrival, stampOf(arrival)));
    // An answer that was cut off before "saved" may have been kept or not.
    const allowed = story.hasTrueClocks
      ? taps.slice(taps.indexOf(saved)).map(given)
      : [latest?.input.answers[slot]];
    expect(allowed, 'drafts merge item by item').toContain(row.answers[slot]);
  }
}

async function checkSet(story: Story, subject: string, entries: Entry[]) {
  const { setId } = entries[0].write;
  const [row] = await rowsOf(story.server, `select * from observation_sets where id = '${setId}'`);
  const arrivals = acceptedFor(story, subject);
  const first = arrivals.findIndex(({ input }) => input.status === 'submitted');
  if (first < 0) return checkDraft(story, entries, arrivals, row);

  const { input, reply } = arrivals[first];
  expect(row, 'the first submission stands').toMatchObject({ status: 'submitted', answers: input.answers });
  for (const later of arrivals.slice(first))
    expect(later.reply, 'a submitted set never changes').toEqual(reply);
  const reports = await rowsOf(story.server, `select id from reports where observation_set_id = '${setId}'`);
  expect(reports.length, 'a repeated submission makes no second report').toBeLessThanOrEqual(1);
}

/** A write is turned down only over a removal, another submission or a deleted child. */
function checkRefusals(story: Story, subject: string, entries: Entry[]) {
  const accepted = acceptedFor(story, subject);
  for (const entry of entries.filter((one) => standsRefused(story, one))) {
    const hasCause = {
      check_in: () => accepted.some(({ input }) => !input.mood),
      check_in_removal: () => accepted.some(({ input }) => input.mood),
      answers: () => accepted.some(({ input }) => input.status === 'submitted'),
    }[entry.write.kind as string];
    expect(hasCause?.(), `a refused ${entry.write.kind} has a cause`).toBe(true);
  }
}

/** Reports are left out: the server writes them in its own time. */
const whatParentsEnter = ({ children }: any) =>
  children.map(({ id, checkIns, draft, latestSet, scores, guide }: any) => {
    return { id, checkIns, draft, latestSet, scores, actions: guide?.actions };
  });

/** Holds the end of a story against all that the app promises about a parent's entries. */
export async function checkPromises(story: Story) {
  const { call } = story.children[0].parent;
  const home = (await call('GET', '/home')).body;
  for (const child of home.children)
    Object.assign(child, (await call('GET', `/children/${child.id}/texts`)).body);
  const living = story.children.map(({ id }) => id).filter((id) => !story.deleted.has(id));
  expect(
    home.children.map(({ id }: any) => id),
    'a deleted child stays deleted',
  ).toEqual(living);
  for (const phone of story.phones) {
    expect(
      phone.queue.filter(({ refusal }) => !refusal),
      'the queue drains',
    ).toEqual([]);
    expect(whatParentsEnter(phone.screen), 'the phone shows what the server holds').toEqual(
      whatParentsEnter(home),
    );
  }

  for (const [subject, entries] of groupedBy(story.entries, 'subject')) {
    const { childId, kind } = entries[0].write;
    const child = home.children.find(({ id }: any) => id === childId);
    if (!child) continue;
    for (const entry of entries.filter(({ isSaved, slot }) => isSaved && slot === undefined)) {
      expect(wasAccepted(story, entry) || standsRefused(story, entry), `a saved ${kind} is not lost`).toBe(
        true,
      );
    }
    checkRefusals(story, subject, entries);
    if (kind === 'answers') await checkSet(story, subject, entries);
    else if (kind === 'mark') checkMark(story, subject, entries, child);
    else checkDay(story, subject, entries, child);
  }
}
