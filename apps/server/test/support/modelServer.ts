import { type Respond, serveOnLoopback } from './loopback';

/** Opens every good text, so that a test can tell the model's words from the built-in writer's. */
export const MODEL_OPENING = '{아이}를 떠올리며 모델이 쓴 글이에요.';
export const MODEL_SUMMARY = '부모님과 {아이}의 요즘 고민을 나눴어요.';
export const MODEL_ADVICE = '저녁 산책';

const FLAWED_TEXTS = {
  nonKorean: '孩子最近很有创造力。 Keep encouraging the child.',
  diagnosis: '{아이}는 주의력 결핍 장애로 보여요.',
  phoneNumber: '궁금하면 1577-1391로 전화해 보세요.',
  emptySection: '',
};

export const FAILING_SCENES = [
  ...(['rateLimited', 'serverError', 'refusing', 'cutOff'] as const),
  ...(Object.keys(FLAWED_TEXTS) as (keyof typeof FLAWED_TEXTS)[]),
];
/** `slow` answers well, but only after `release()`. `flagging` raises the chat's safety flag. `careless` diagnoses in its summary and names a sibling by token. */
export type Scene = 'good' | 'slow' | 'flagging' | 'careless' | (typeof FAILING_SCENES)[number];

export interface ModelRequest {
  /** The whole HTTP body. */
  raw: string;
  authorization?: string;
  model: string;
  system: string;
  /** The user message, parsed. */
  data: any;
  /** The fields that its JSON schema asks for, with their types. */
  fields: Record<string, { type: string }>;
}

function answerTo({ data: { plan }, fields }: ModelRequest, scene: Scene) {
  const isChat = 'reply' in fields;
  const valueOf = (field: string, place: number) => {
    if (fields[field].type === 'boolean') return scene === 'flagging';
    if (fields[field].type === 'array') return [MODEL_ADVICE];
    if (place === 0 && scene in FLAWED_TEXTS) return FLAWED_TEXTS[scene as keyof typeof FLAWED_TEXTS];
    if (isChat && field === 'summary') return scene === 'careless' ? FLAWED_TEXTS.diagnosis : MODEL_SUMMARY;
    if (scene === 'careless') return '{아이}와 {상대}가 다투면 잠깐 기다려 주세요.';
    return `${MODEL_OPENING} ${(isChat ? plan : plan[field]) ?? ''}`.trim();
  };
  return JSON.stringify(
    Object.fromEntries(Object.keys(fields).map((field, i) => [field, valueOf(field, i)])),
  );
}

function perform(scene: Scene, request: ModelRequest, respond: Respond) {
  // Real servers quote the request in their errors, which must then stay out of our log.
  const error = { message: `Cannot serve ${request.raw}` };
  if (scene === 'rateLimited') return respond(429, { error });
  if (scene === 'serverError') return respond(500, { error });
  const whole = scene === 'refusing' ? '죄송하지만 도와드릴 수 없어요.' : answerTo(request, scene);
  const [content, reason] = scene === 'cutOff' ? [whole.slice(0, -20), 'length'] : [whole, 'stop'];
  respond(200, {
    model: request.model,
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: reason }],
  });
}

/** An OpenAI-compatible server that repeats its plan, or misbehaves as told. */
export async function startModelServer(port = 0) {
  const requests: ModelRequest[] = [];
  const held: (() => void)[] = [];
  let scenes: Scene[] = ['good'];

  const server = await serveOnLoopback(({ url, headers }, raw, respond) => {
    if (url !== '/v1/chat/completions') return respond(404, { error: { message: 'No such route' } });
    const { model, messages, response_format: format } = JSON.parse(raw);
    const said = (role: string) => messages.find((message: any) => message.role === role).content;
    const request = {
      ...{ raw, model, authorization: headers.authorization },
      system: said('system'),
      data: JSON.parse(said('user')),
      fields: format.json_schema.schema.properties,
    };
    requests.push(request);
    const scene = scenes.length > 1 ? scenes.shift()! : scenes[0];
    if (scene === 'slow') held.push(() => perform('good', request, respond));
    else perform(scene, request, respond);
  }, port);

  const url = `${server.url}/v1`;
  return {
    url,
    /** The settings that point a server at it. */
    env: { MODEL_URL: url, MODEL_NAME: 'test-model', MODEL_KEY: 'test-key' },
    requests,
    /** One scene a request, in order. The last goes on playing. */
    play: (...next: [Scene, ...Scene[]]) => void (scenes = next),
    /** Answers what `slow` has held back, and goes back to answering well. */
    release() {
      scenes = ['good'];
      for (const answer of held.splice(0)) answer();
    },
    stop: server.stop,
  };
}
