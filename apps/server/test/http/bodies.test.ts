import { expect, it } from 'vitest';
import { refusal, serverForFile } from '../support/scenario';
import { signUp } from '../support/testServer';

const server = serverForFile();

async function post(body: string, type = 'application/json') {
  const headers = { authorization: `Bearer ${(await signUp(server.url)).token}`, 'content-type': type };
  const response = await server.app.inject({ method: 'POST', url: '/children', headers, body });
  return { status: response.statusCode, body: response.json() };
}

const childWith = (extra: string) => `{"nickname":"하늘","birthDate":"2019-05-10","extra":${extra}}`;
const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);
const saying = (text: string) => ({ message: expect.stringContaining(text) });

it.each([
  ['malformed JSON', '{"nickname": "하늘', refusal(400, 'malformed_json')],
  ['a __proto__ key', childWith('{"__proto__":{}}'), refusal(400, 'malformed_json')],
  ['no body', '', refusal(400, 'invalid_input')],
  ['null', 'null', refusal(400, 'invalid_input')],
  ['a list', '[]', refusal(400, 'invalid_input')],
  ['nine levels', childWith(nested(8)), refusal(400, 'too_deep', saying('8단계'))],
  ['thirty thousand levels', nested(30_000), refusal(400, 'too_deep')],
  [
    'more than 64 KB',
    childWith(`"${'a'.repeat(65_536)}"`),
    refusal(413, 'too_large', saying('64킬로바이트')),
  ],
])('refuses %s in Korean', async (_, body, reply) => expect(await post(body)).toMatchObject(reply));

it.each([
  ['eight levels', childWith(nested(7))],
  ['just under 64 KB', childWith(`"${'a'.repeat(65_000)}"`)],
  ['a byte-order mark', `\ufeff${childWith('0')}`],
])('accepts %s', async (_, body) => {
  expect((await post(body, 'application/json; charset=utf-8')).status).toBe(200);
});

it('refuses a form post', async () => {
  expect(await post('a=1', 'application/x-www-form-urlencoded')).toMatchObject(refusal(415, 'not_json'));
});
