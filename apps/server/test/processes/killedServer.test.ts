import { addDays, koreaDay } from '@sherbet/core/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { startModelServer } from '../support/modelServer';
import { eventually, newDeployment } from './support/deployment';
import { checkInPath, parentWithChild, RATINGS, submitObservation } from './support/family';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);
const WRITERS = 4;

/** Each write is a day of its own, as from a long queue, so that no later one can hide a loss. */
async function writeUntilKilled({ parent, child, acknowledged }, writer, onAcknowledged) {
  for (let daysAgo = 1 + writer; ; daysAgo += WRITERS) {
    const date = addDays(koreaDay(Date.now()), -daysAgo);
    const entry = { ...RATINGS, note: `${daysAgo}일 전의 메모`, editedAt: `${date}T20:00:00+09:00` };
    const reply = await parent.call('PUT', checkInPath(child, date), entry).catch(() => null);
    if (!reply) return;
    expect(reply.status).toBe(200);
    acknowledged.push(reply.body);
    onAcknowledged();
  }
}

it(
  'keeps every acknowledged write through SIGKILL, starts again unaided and finishes its jobs',
  { timeout: 120_000 + ROUNDS * 30_000 },
  async () => {
    const model = await startModelServer();
    onTestFinished(model.stop);
    const deployment = await newDeployment({ env: model.env });
    const families = [];
    let server = await deployment.start();

    for (let round = 0; round < ROUNDS; round++) {
      const family = { ...(await parentWithChild(server.url, { model: true })), acknowledged: [] };
      families.push(family);
      // The model never answers the next request, so a job is under way at the kill.
      const asked = model.requests.length;
      model.play('slow', 'good');
      await submitObservation(family.parent.call, family.child);
      await eventually(() => expect(model.requests.length).toBeGreaterThan(asked));

      const killAfter = 20 + ((round * 37) % 100);
      const killWhenDue = () => family.acknowledged.length === killAfter && server.end('SIGKILL');
      await Promise.all(
        Array.from({ length: WRITERS }, (_, writer) => writeUntilKilled(family, writer, killWhenDue)),
      );
      expect(family.acknowledged.length).toBeGreaterThanOrEqual(killAfter);
      await server.exited;

      server = await deployment.start();
      for (const { parent, child, acknowledged } of families) {
        const stored = await server.as(parent)('GET', `/children/${child.id}/check-ins?limit=400`);
        expect(stored.body).toEqual(expect.arrayContaining(acknowledged));
      }
    }

    for (const { parent, child } of families) {
      await eventually(async () => {
        const { report } = (await server.as(parent)('GET', `/children/${child.id}/texts`)).body;
        expect(report).toMatchObject({ status: 'ready', writer: 'model' });
      }, 500);
    }
  },
);
