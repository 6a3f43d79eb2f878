import { expect, it, onTestFinished } from 'vitest';
import {
  type Child,
  DAY_MS,
  eventually,
  fullFamily,
  jobsDone,
  MONDAY,
  newChild,
  observedChild,
  refusal,
  serverWithModel,
  SLEEP_QUESTION,
  TODAY,
} from '../support/scenario';
import { apiClient, START } from '../support/testServer';

const { server, model } = serverWithModel({ MODEL_OPERATOR: '시험 운영사' });
const needsConsent = refusal(403, 'consent_required');
const withdraw = ({ parent }: Child, kind: string) =>
  parent.call('PUT', '/me/consents', { childData: true, sensitiveData: true, model: true, [kind]: false });

it('starts with none, and takes no child without it', async () => {
  const { body } = await apiClient(server.url)('POST', '/auth/google', { identityToken: 'local:new' });
  expect(body.parent.consents).toEqual({ childData: false, sensitiveData: false, model: false });
  const child = { nickname: '하늘', birthDate: '2019-05-10' };
  expect(await apiClient(server.url, body.token)('POST', '/children', child)).toMatchObject(needsConsent);
});

it('closes check-ins and chat, and nothing else, without the sensitive-data consent', async () => {
  const child = await newChild(server);
  await withdraw(child, 'sensitiveData');
  expect([await child.checkIn(), await child.say('안녕하세요')]).toMatchObject([needsConsent, needsConsent]);
  expect((await child.observe()).status).toBe(200);
});

it('stores nothing new about a child once that consent is withdrawn', async () => {
  const { child } = await fullFamily(server);
  const { id: actionId } = (await child.get('/weekly-guide')).actions.health;
  await withdraw(child, 'childData');
  server.setClock(START + 7 * DAY_MS);
  const replies = await Promise.all([
    ...['/reports', '/weekly-guide', '/stage-guide'].map((path) => child.call('POST', path)),
    child.call('GET', '/weekly-guide'),
    child.call('PATCH', '', { nickname: '새 이름' }),
    child.call('PUT', `/weekly-guides/${MONDAY}/marks/${actionId}`, { mark: 'helped' }),
    ...[child.observe(), child.checkIn('2027-01-13'), child.say('안녕하세요'), child.compare('peer')],
  ]);
  expect(replies).toMatchObject(Array(10).fill(needsConsent));
});

it('leaves seeing, exporting and deleting open after a withdrawal', async () => {
  const { parent, child } = await fullFamily(server);
  await withdraw(child, 'childData');
  const replies = [await parent.call('GET', '/home'), await parent.call('GET', '/account/export')];
  for (const path of [`/check-ins/${TODAY}`, '/chat', '']) replies.push(await child.call('DELETE', path));
  expect(replies).toMatchObject(Array(5).fill({ status: 200 }));
});

it('records the version and the time of each answer, and keeps those of an unchanged one', async () => {
  const child = await newChild(server, { model: true });
  server.setClock(START + DAY_MS);
  await withdraw(child, 'model');
  expect((await child.parent.call('GET', '/account/export')).body.consentRecords).toMatchObject({
    childData: { granted: true, version: expect.any(String), at: expect.stringContaining(TODAY) },
    model: { granted: false, at: expect.stringContaining('2027-01-07') },
  });
});

it('sends the model nothing without consent, and blocks nothing for it', async () => {
  const { child, insight } = await fullFamily(server);
  await child.call('POST', '/reports');
  await jobsDone(server);
  const { report, guide } = await child.overview();
  const texts = [report, guide, insight, await child.get('/stage-guide'), (await child.get('/chat'))[0]];
  expect(texts).toMatchObject(Array(5).fill({ writer: 'built_in' }));
  expect(model.requests).toEqual([]);
});

it('sends the model nothing drawn from check-ins once the sensitive-data consent is withdrawn', async () => {
  const child = await newChild(server, { model: true });
  await child.checkIn();
  await withdraw(child, 'sensitiveData');
  await child.get('/weekly-guide');
  await jobsDone(server);
  expect(model.requests).toEqual([]);
});

it('hands a waiting job to the built-in writer when the consent is withdrawn', async () => {
  model.play('slow');
  for (let worker = 0; worker < 4; worker++) await (await newChild(server, { model: true })).observe();
  await eventually(() => model.requests).toHaveLength(4);
  const child = await newChild(server, { model: true });
  await child.observe();
  await withdraw(child, 'model');
  model.release();
  await jobsDone(server);
  expect([(await child.overview()).report.writer, model.requests.length]).toEqual(['built_in', 4]);
});

it('names the operator, and does not carry the consent over to another', async () => {
  const child = await observedChild(server, { model: true });
  expect((await child.parent.call('GET', '/home')).body.service.modelOperator).toBe('시험 운영사');
  const settings = server.services.settings.model!;
  settings.operator = '다른 운영사';
  onTestFinished(() => void (settings.operator = '시험 운영사'));
  expect((await child.say(SLEEP_QUESTION)).body.messages[0].writer).toBe('built_in');
});
