import { expect, it } from 'vitest';
import { ModelWriter } from '../../src/writing/modelWriter';
import { FAILING_SCENES, MODEL_OPENING } from '../support/modelServer';
import { modelForFile } from '../support/scenario';

const model = modelForFile();
const writer = (deadlines?: { job: number; chat: number }) =>
  new ModelWriter({ url: model.url, name: 'test-model', operator: 'test' }, () => undefined, deadlines);

const child = { age: 7, scores: null };
const draft = { ...child, kind: 'insight', texts: { picture: '닮았어요.', advice: '들어 주세요.' } } as const;
const brief = {
  ...child,
  summary: '',
  recentMessages: [],
  adviceGiven: [],
  message: '안녕하세요',
  plan: null,
};

it.each(FAILING_SCENES)('uses the second try when the first plays %s', async (scene) => {
  model.play(scene, 'good', scene, 'good');
  expect(await writer().rewrite(draft)).toMatchObject({ picture: `${MODEL_OPENING} 닮았어요.` });
  expect(await writer().counsel(brief)).toMatchObject({ reply: MODEL_OPENING });
  expect(model.requests).toHaveLength(4);
});

it('gives up on a model that does not answer by the deadline', async () => {
  model.play('slow');
  const impatient = writer({ job: 200, chat: 200 });
  expect([await impatient.rewrite(draft), await impatient.counsel(brief)]).toEqual([null, null]);
});
