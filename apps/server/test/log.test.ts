import { expect, it } from 'vitest';
import { createLog } from '../src/log';

function logged(error: unknown) {
  let line = '';
  createLog((written) => (line = written))('request failed', error, 'GET /home');
  return line;
}

it('gives the kind, code and place of an error and of its cause', () => {
  const cause = Object.assign(new RangeError(), { code: '23514' });
  const at = expect.arrayContaining([expect.stringContaining('log.test.ts')]);
  expect(JSON.parse(logged(new TypeError('a', { cause })))).toMatchObject({
    route: 'GET /home',
    error: { type: 'TypeError', at, cause: { type: 'RangeError', code: '23514', at } },
  });
});

it.each([
  ['a message', new Error('secret')],
  ['a message that looks like a stack', new Error('params:\n    at secret')],
  ['a thrown value', { message: 'secret' }],
])('leaves out %s', (_, error) => expect(logged(error)).not.toContain('secret'));
