import { TOPIC_LABELS, TOPICS, type Topic } from '@sherbet/core/topics';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import intentCues from '../../src/advice/content/vocabulary/intentCues.json';
import topicCues from '../../src/advice/content/vocabulary/topicCues.json';
import wordClasses from '../../src/advice/content/vocabulary/wordClasses.json';
import yieldsTo from '../../src/advice/content/vocabulary/yieldsTo.json';
import { compileCue } from '../../src/advice/understanding/cue';
import { guessTopic } from '../../src/advice/understanding/guessTopic';
import { readIntent } from '../../src/advice/understanding/readIntent';

const NAMES: Record<Topic, string[]> = {
  sleep: ['수면', '잠투정', '잠버릇'],
  eating: ['편식', '식습관', '밥투정'],
  tantrums: ['떼쓰기', '생떼', '분노', '짜증'],
  anxiety: ['불안', '분리불안', '겁'],
  siblings: ['형제 싸움', '남매 갈등', '동생 질투'],
  friends: ['친구', '교우 관계', '따돌림'],
  shyness: ['수줍음', '부끄러움'],
  homework: ['숙제', '공부', '성적'],
  focus: ['집중력', '산만함'],
  screens: ['스마트폰', '게임', '유튜브'],
  lying: ['거짓말 버릇'],
  defiance: ['반항', '고집', '말대꾸'],
  school_refusal: ['등원 거부', '등교 거부'],
  puberty: ['사춘기 딸'],
  confidence: ['자존감'],
  career: ['진로', '적성', '장래 희망'],
  reading: ['독서', '독서 습관'],
  toilet: ['배변 훈련', '기저귀 떼기'],
  routines: ['정리 정돈', '양치'],
  parent_stress: ['육아 스트레스', '육아 번아웃'],
};
const FRAMES = [
  (name: string): string => name,
  (name: string): string => `${name} 때문에 고민이에요`,
  (name: string): string => `우리 아이 ${name} 문제는 어떻게 해야 할까요?`,
  (name: string): string => `안녕하세요, 7살 아이 ${name}에 대해 알려 주세요`,
  (name: string): string => `중학생 아들 ${name} 관련해서 상담하고 싶어요`,
];

describe('guessTopic', () => {
  it.each(TOPICS)('understands every plain question that names %s', (topic) => {
    const questions = [TOPIC_LABELS[topic], ...NAMES[topic]].flatMap((name) =>
      FRAMES.map((frame) => frame(name)),
    );
    expect(questions.filter((text) => guessTopic(text).topic !== topic)).toEqual([]);
    expect(questions.filter((text) => readIntent(text) !== null)).toEqual([]);
  });

  it.each<[string, Topic]>([
    ['불 끄고도 한 시간 넘게 뒤척거려요', 'sleep'],
    ['백화점 바닥에 드러누워 버렸어요', 'tantrums'],
    ['학교 가는 아침에만 배가 아프다네요', 'school_refusal'],
    ['밥은 잘 먹는데 잠을 안 자요', 'sleep'],
    ['숙제 다 했다고 거짓말을 해요', 'lying'],
    ['유튜브 끄면 울고불고해요', 'screens'],
    ['아이한테 소리 지르고 나서 후회돼요', 'parent_stress'],
  ])('finds the trouble in %s', (text, topic) => {
    expect(guessTopic(text).topic).toBe(topic);
    expect(guessTopic(text).candidates[0]).toBe(topic);
  });

  it.each([
    '숙재를 않해요',
    '숙제를안해요',
    '숙제를 안 해요'.normalize('NFD'),
    'ㅅㅜㄱㅈㅔ 안 해요',
    '😭숙\u200b제😭 안 해요ㅠㅠ',
  ])('reads through the spelling of %s', (text) => {
    expect(guessTopic(text).topic).toBe('homework');
  });

  it.each(['', '   ', '🙂', 'hello', '모레 날씨 알려 줄래요', '주식 추천 좀', '아이 때문에 고민이에요'])(
    'gives no topic for "%s"',
    (text) => {
      expect(guessTopic(text).topic).toBeNull();
    },
  );

  it('offers at most four distinct candidates', () => {
    const { candidates } = guessTopic('편식, 거짓말, 숙제, 사춘기, 배변, 낯가림이 다 고민이에요');
    expect(new Set(candidates).size).toBe(4);
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 1000 }), (text) => {
        readIntent(text);
        return guessTopic(text).candidates.length <= 4;
      }),
    );
  });
});

describe('readIntent', () => {
  const CASES = {
    medical: ['열이 39도예요', '혹시 ADHD일까요?', '영양제 뭐 먹여요', '말이 늦어요', '배가 계속 아프대요'],
    follow_up: [
      '해 봤는데 안 돼요',
      '소용없어요',
      '다른 방법은요?',
      '그래도 똑같아요',
      '더 알려 주세요',
      '감사한데 그건 해 봤어요',
      '알려 주신 대로 했는데 또 안 자요',
    ],
    thanks: ['감사합니다', '네 해 볼게요', 'ㄱㅅ', '👍', '덕분에 어제는 잘 잤어요 고마워요'],
  };

  it.each(Object.entries(CASES))('recognises %s', (intent, texts) => {
    expect(texts.filter((text) => readIntent(text) !== intent)).toEqual([]);
  });

  it.each([
    '',
    '학교 가는 날 아침에만 배가 아프대요',
    '머리 감기를 싫어해요',
    '동생을 약 올려요',
    '틱톡만 봐요',
    '숙제를 시켜 봐도 소용없어요',
    '고마워요 그런데 밥을 안 먹는 건 어떡해요',
    '고맙다는 말을 안 해요',
  ])('leaves "%s" as an ordinary question', (text) => {
    expect(readIntent(text)).toBeNull();
  });
});

describe('the vocabulary', () => {
  const cues = [...Object.values(topicCues), intentCues].flatMap((lists) => Object.values(lists).flat());

  it('has no unbounded repetition, so matching stays linear', () => {
    expect([...cues, ...Object.values(wordClasses)].filter((cue) => /[*+]|,\}/.test(cue))).toEqual([]);
  });

  it('has no cue that fires on an empty message', () => {
    expect(cues.filter((cue) => compileCue(cue)(''))).toEqual([]);
  });

  it('yields only between real topics', () => {
    expect(TOPICS).toEqual(expect.arrayContaining(Object.entries(yieldsTo).flat(2)));
  });
});
