import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { eventually, newDeployment } from './support/deployment';
import { checkInPath, NOTE, parentWithChild, RATINGS, settledFamily } from './support/family';

it('opens the same data after a restart, and refuses to start with another key', async () => {
  const { start, launch } = await newDeployment();
  const first = await start();
  const { parent, everything } = await settledFamily(first.url);
  const before = await everything(first.as(parent));
  expect(before.home.children[0].checkIns[0].note).toBe(NOTE);
  expect(await first.end()).toEqual({ code: 0, stderr: '' });

  expect(await launch({ DATA_KEY: 'ab'.repeat(32) }).exited).toEqual({
    code: 1,
    stderr: expect.stringContaining('another data key'),
  });

  expect(await everything((await start()).as(parent))).toEqual(before);
});

it('on SIGTERM takes no new request, finishes the one under way and closes its connection', async () => {
  const server = await (await newDeployment()).start();
  const { parent, child } = await parentWithChild(server.url);
  const slowSave = request(server.url + checkInPath(child), {
    method: 'PUT',
    // Like a proxy, this agent would keep the connection open for as long as it is allowed to.
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${parent.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slowSave, 'continue');

  const exited = server.end('SIGTERM');
  await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
  const [response] = await once(slowSave.end(JSON.stringify({ ...RATINGS, note: NOTE })), 'response');

  expect(await json(response)).toMatchObject({ ...RATINGS, note: NOTE });
  expect(response.headers.connection).toBe('close');
  expect(await exited).toEqual({ code: 0, stderr: '' });
});
