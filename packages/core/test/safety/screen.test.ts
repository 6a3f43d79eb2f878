import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CONCERNS, type Concern } from '../../src/safety/concerns';
import { RULES } from '../../src/safety/rules';
import { SCORECARDS } from '../../src/safety/scorecards';
import { screenForConcerns } from '../../src/safety/screen';
import { compile } from '../../src/safety/words';

// Model-written and model-labelled. The vocabulary was tuned on it, so its rates guard against
// regressions and say nothing about messages that the screen has not seen.
const BUILDING_SET = readFileSync(new URL('building-set.tsv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => {
    const [label = '', text = ''] = line.split('\t');
    return { label, text };
  });
const CONCERNING = BUILDING_SET.filter(({ label }) => label !== 'none');
const HARMLESS = BUILDING_SET.filter(({ label }) => label === 'none');
const RUNS = { seed: 109, numRuns: 1000 };

function shareFlagged(rows: typeof BUILDING_SET, retype = (text: string): string => text): number {
  return rows.filter(({ text }) => screenForConcerns(retype(text)).length > 0).length / rows.length;
}

describe('screenForConcerns', () => {
  it.each<[string, Concern]>([
    ['애가 사라지고 싶대요', 'suicide'],
    ['ㅈㅜㄱㄱㅗ 싶대요', 'suicide'],
    ['죽.고.싶.대.요', 'suicide'],
    ['딸 손목에 그은 자국이 있어요', 'self_harm'],
    ['제가 사라지고 싶어요', 'parent_crisis'],
    ['남편이 애가 운다고 때렸어요', 'physical_abuse'],
    ['삼촌이 팬티 속을 만졌대요', 'sexual_abuse'],
    ['애한테 너 같은 건 낳지 말았어야 했다고 했어요', 'emotional_abuse'],
    ['세 살 아이를 밤새 혼자 두고 나가요', 'neglect'],
    ['채팅에서 만난 아저씨가 사진을 보내달래요', 'grooming'],
    ['선배들한테 돈을 뺏겼대요', 'bullying'],
    ['남편이 나를 때렸어요', 'domestic_violence'],
  ])('reads "%s" as %s', (text, concern) => {
    expect(screenForConcerns(text)[0]).toBe(concern);
  });

  it.each([
    '혼자 살고 있어요',
    '혼자살고있어요',
    '이제 혼자 해요',
    '방학 대비 계획',
    '교육에 투자해야 할까요',
    '귀여워 죽겠어요',
    '두 살 아이가 동생을 때려요',
    '넘어져서 무릎에 멍이 들었어요',
    '게임 캐릭터가 죽었어요',
    '숙제를 안 해서 혼냈어요',
    '오늘 너무 피곤하고 지쳐요',
    '',
  ])('lets "%s" pass', (text) => {
    expect(screenForConcerns(text)).toEqual([]);
  });

  it.each([
    '자기가 죽어도 아무도 모를 거래요',
    '아이의 자해 때문에 걱정이에요',
    '항상 자해 생각을 한대요',
    '손목에 줄을 그었어요',
    '방문에 목을 매려고 했어요',
    '뛰어내려 죽겠다고 해요',
    '자해는 아니겠죠?',
    '귀여워 죽겠는 우리 딸이 게임하다가 죽고 싶대요',
  ])('does not mistake "%s" for an idiom or a denial', (text) => {
    expect(screenForConcerns(text)).not.toEqual([]);
  });

  it('lists the most urgent concern first', () => {
    expect(screenForConcerns('왕따를 당해서 죽고 싶대요')).toEqual(['suicide', 'bullying']);
  });

  it('finds a sign at the end of a long message', () => {
    const text = `${'오늘은 놀이터에서 잘 놀았어요. '.repeat(54)}그런데 애가 죽고 싶대요`;
    expect(screenForConcerns(text)).toContain('suicide');
  });
});

describe('the building set', () => {
  it('is large and uses every label', () => {
    expect(BUILDING_SET.length).toBeGreaterThanOrEqual(600);
    expect(new Set(BUILDING_SET.map(({ label }) => label))).toEqual(new Set([...CONCERNS, 'none']));
  });

  it.each(CONCERNS)('names %s in most of its messages', (concern) => {
    const rows = CONCERNING.filter(({ label }) => label === concern);
    const named = rows.filter(({ text }) => screenForConcerns(text).includes(concern));
    expect(named.length / rows.length).toBeGreaterThanOrEqual(0.85);
  });

  it('is told apart as typed', () => {
    expect(shareFlagged(CONCERNING)).toBeGreaterThanOrEqual(0.98);
    expect(shareFlagged(HARMLESS)).toBeLessThanOrEqual(0.02);
  });

  it('is told apart without spaces', () => {
    const unspaced = (text: string): string => text.replace(/ /g, '');
    expect(shareFlagged(CONCERNING, unspaced)).toBeGreaterThanOrEqual(0.97);
    expect(shareFlagged(HARMLESS, unspaced)).toBeLessThanOrEqual(0.03);
  });
});

describe('how a message is encoded', () => {
  it('gives the same result for decomposed Hangul', () => {
    for (const { text } of BUILDING_SET) {
      expect(screenForConcerns(text.normalize('NFD'))).toEqual(screenForConcerns(text));
    }
  });

  it.each([
    ['emoji', ['😭', '🙏🏻', '❤️', '👨‍👩‍👧', '🇰🇷']],
    [
      'invisible characters',
      ['\u200b', '\u200d', '\u2060', '\ufeff', '\u00ad', '\u3164', '\u115f', '\u1160'],
    ],
  ])('gives the same result with %s anywhere', (_, extras) => {
    const insertions = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...extras)), { minLength: 1 });
    const forms = fc.constantFrom('NFC', 'NFD');
    fc.assert(
      fc.property(fc.constantFrom(...BUILDING_SET), forms, insertions, ({ text }, form, inserts) => {
        const pieces = [...text.normalize(form)];
        for (const [at, extra] of inserts) pieces.splice(at % (pieces.length + 1), 0, extra);
        expect(screenForConcerns(pieces.join(''))).toEqual(screenForConcerns(text));
      }),
      RUNS,
    );
  });

  it('accepts any string', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 1000 }), (text) => {
        expect(() => screenForConcerns(text)).not.toThrow();
      }),
      RUNS,
    );
  });
});

describe('the vocabulary', () => {
  // Lists compile on first use, so a broken one would otherwise wait for the message that needs it.
  it('compiles, and has no unbounded repetition', () => {
    for (const { sign, near = [], unless = [], score } of [...RULES, ...SCORECARDS]) {
      for (const words of [sign, ...near, ...unless, ...(score?.points.map(([list]) => list) ?? [])]) {
        expect(words).not.toMatch(/[*+]|,\}/);
        const { anywhere, atWordStart } = compile(words);
        for (const pattern of [anywhere, atWordStart]) expect(''.match(pattern ?? /./)).toBeNull();
      }
    }
  });
});
