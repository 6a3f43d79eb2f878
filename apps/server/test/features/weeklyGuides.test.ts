import { describe, expect, it } from 'vitest';
import {
  CARING,
  type Child,
  eventually,
  jobsDone,
  MONDAY,
  newChild,
  observedChild,
  refusal,
  rowsOf,
  serverWithModel,
  TODAY,
  tripleTap,
  WORRYING,
} from '../support/scenario';

const { server, model } = serverWithModel();
const guideOf = (child: Child) => child.get('/weekly-guide');
const mark = (child: Child, action: any, value: unknown, editedAt?: string) =>
  child.call('PUT', `/weekly-guides/${MONDAY}/marks/${action.id}`, { mark: value, editedAt });

async function refreshed(child: Child) {
  await child.call('POST', '/weekly-guide');
  await jobsDone(server);
  return guideOf(child);
}

describe('making', () => {
  it('is ready on the first view, and says when it rests on scores alone', async () => {
    const guide = await guideOf(await observedChild(server));
    expect(guide).toMatchObject({ status: 'ready', writer: 'built_in', weekStart: MONDAY, checkInCount: 0 });
    expect(guide.summary).toContain('점수만으로');
    expect(Object.keys(guide.actions)).toEqual(['learning', 'health', 'emotions', 'relationships']);
    expect(JSON.stringify(guide)).not.toContain('{아이}');
  });

  it('goes by age for a baby without scores', async () => {
    const { actions } = await guideOf(await newChild(server, { birthDate: '2026-06-01' }));
    expect(Object.values(actions)).toMatchObject(Array(4).fill({ basis: 'age', axis: null }));
  });

  it.each([false, true])('makes one guide from racing views (model: %s)', async (byModel) => {
    const child = await newChild(server, { model: byModel });
    const views = await tripleTap(() => guideOf(child));
    await jobsDone(server);
    const rows = await rowsOf(server, `select id, attempt from weekly_guides where child_id = '${child.id}'`);
    expect(views.map(({ id }) => [{ id, attempt: 0 }])).toEqual([rows, rows, rows]);
    expect(model.requests).toHaveLength(byModel ? 1 : 0);
  });

  it('rests on the newest seven check-ins, and finds a drop against earlier weeks', async () => {
    const child = await observedChild(server);
    await child.checkInDaily('2026-12-10', 21, { sleep: 4 });
    await child.checkInDaily('2026-12-31', 7, { sleep: 2 });
    const { checkIns, checkInCount, signals, actions } = await guideOf(child);
    expect([checkInCount, checkIns[0].date, checkIns[6].date]).toEqual([7, TODAY, '2026-12-31']);
    expect(signals).toContainEqual(expect.objectContaining({ measure: 'sleep', kind: 'drop' }));
    expect(actions.health.basis).toBe('signal');
  });

  it('ignores check-ins from before the previous Monday', async () => {
    const child = await observedChild(server);
    await child.checkInDaily('2026-12-26', 3);
    expect((await guideOf(child)).checkIns).toMatchObject([{ date: '2026-12-28' }]);
  });

  it('lets a note steer its section', async () => {
    const child = await observedChild(server);
    await child.checkIn(TODAY, { note: '친구랑 싸워서 속상해했어요' });
    expect(await guideOf(child)).toMatchObject({ actions: { relationships: { basis: 'note' } }, care: null });
  });

  it('suggests a professional after a worrying note', async () => {
    const child = await observedChild(server);
    await child.checkIn(TODAY, { note: WORRYING });
    expect((await guideOf(child)).care).toContain('전문 기관');
  });
});

describe('remaking', () => {
  it('takes in the first check-in unasked, and later ones on a refresh', async () => {
    const child = await observedChild(server);
    const { id } = await guideOf(child);
    await child.checkIn('2027-01-05');
    expect(await guideOf(child)).toMatchObject({ id, checkInCount: 1, canRefresh: false });
    await child.checkIn();
    expect(await guideOf(child)).toMatchObject({ id, checkInCount: 1, canRefresh: true });
    expect(await refreshed(child)).toMatchObject({ id, checkInCount: 2, canRefresh: false });
    await child.checkIn(TODAY, { mood: 1 });
    expect((await child.overview()).guide.canRefresh).toBe(true);
  });

  it('follows changed scores, but not a retake with the same ones', async () => {
    const child = await observedChild(server);
    const before = await guideOf(child);
    await child.observe();
    expect(await guideOf(child)).toEqual(before);
    await child.observe(CARING);
    expect((await guideOf(child)).sections).not.toEqual(before.sections);
  });

  it('shows the earlier text while a refresh is pending and after it fails', async () => {
    const child = await observedChild(server, { model: true });
    const { sections } = await refreshed(child);
    model.requests.length = 0;
    model.play('slow');
    const taps = await tripleTap(async () => (await child.call('POST', '/weekly-guide')).body);
    expect([...taps, await guideOf(child)]).toMatchObject(Array(4).fill({ status: 'pending', sections }));
    model.release();
    await jobsDone(server);
    expect(model.requests).toHaveLength(1);
    model.play('cutOff');
    expect(await refreshed(child)).toMatchObject({ status: 'failed', sections });
  });

  it('is not overwritten by a slow job that began before the scores changed', async () => {
    const child = await observedChild(server, { model: true });
    model.play('slow', 'good');
    await guideOf(child);
    await eventually(() => model.requests).toHaveLength(2);
    await child.observe(CARING);
    await eventually(async () => (await guideOf(child)).status).toBe('ready');
    const newer = await guideOf(child);
    model.release();
    await jobsDone(server);
    expect(await guideOf(child)).toEqual(newer);
  });
});

describe('marks', () => {
  it('keep their action through a refresh that would have replaced it', async () => {
    const child = await observedChild(server);
    await child.checkIn('2027-01-05');
    const { relationships } = (await guideOf(child)).actions;
    await mark(child, relationships, 'helped');
    await child.checkIn(TODAY, { note: '친구랑 싸웠어요' });
    const kept = { id: relationships.id, mark: 'helped' };
    expect((await refreshed(child)).actions.relationships).toMatchObject(kept);
    await mark(child, relationships, null);
    expect((await refreshed(child)).actions.relationships).toMatchObject({ basis: 'note', mark: null });
  });

  it('go by the latest edit, and refuse what is no mark or no action', async () => {
    const child = await observedChild(server);
    const { health } = (await guideOf(child)).actions;
    await mark(child, health, 'helped', `${TODAY}T19:00:00+09:00`);
    await mark(child, health, 'not_tried', `${TODAY}T08:00:00+09:00`);
    expect((await guideOf(child)).actions.health.mark).toBe('helped');
    expect(await mark(child, health, 'great')).toMatchObject(
      refusal(400, 'invalid_input', { field: 'mark' }),
    );
    expect((await mark(child, { id: 'nothing' }, 'helped')).status).toBe(404);
  });

  it('steer the next week, which says so, even when they arrive after Sunday', async () => {
    const child = await observedChild(server);
    const { learning } = (await guideOf(child)).actions;
    server.setClock('2027-01-11T07:00:00+09:00');
    await mark(child, learning, 'not_helped', '2027-01-10T21:00:00+09:00');
    const next = (await guideOf(child)).actions.learning;
    expect(next.approach).not.toBe(learning.approach);
    expect(next.why).toContain(learning.title);
  });
});

it('turns over at midnight on Monday in Korea, and keeps the past guide readable', async () => {
  const child = await observedChild(server);
  const past = await guideOf(child);
  server.setClock('2027-01-10T23:50:00+09:00');
  expect((await guideOf(child)).id).toBe(past.id);
  server.setClock('2027-01-11T00:00:01+09:00');
  expect((await child.overview()).guide).toBeNull();
  expect((await guideOf(child)).weekStart).toBe('2027-01-11');
  const { title } = past.actions[past.mainSection];
  expect(await child.get('/weekly-guides')).toEqual([{ weekStart: MONDAY, title, checkInCount: 0 }]);
  expect(await child.get(`/weekly-guides/${MONDAY}`)).toEqual(past);
  expect((await child.call('GET', '/weekly-guides/2026-12-28')).status).toBe(404);
});
