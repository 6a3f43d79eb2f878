import { expect, it } from 'vitest';
import { subjectsOfNote } from '../src/signals/noteSubjects';

it.each([
  ['짝꿍이 바뀌어서 들떠 있어요', ['friend']],
  ['동생이랑 블록 때문에 다퉜어요', ['sibling']],
  ['형한테 장난감을 뺏겼어요', ['sibling']],
  ['큰형이 놀아 줬어요', ['sibling']],
  ['수행 평가 준비로 늦게 잤어요', ['exam']],
  ['친구랑 기말고사 공부', ['friend', 'exam']],
  ['친구 동생이 놀러 왔어요', ['friend']],
  ['봄이랑 싸웠어요', ['sibling']],
  ['하루 종일 같이 논 건 봄.', ['sibling']],
  ['Tom을 밀었어요', ['sibling']],
])('finds the subjects of "%s"', (note, subjects) =>
  expect(subjectsOfNote(note, ['봄', 'Tom'])).toEqual(subjects),
);

it.each([
  '',
  '인형을 안고 잤어요',
  '도형 놀이와 형광펜',
  '옆집 언니를 만났어요',
  '사촌 동생이 왔어요',
  '시험 삼아 일찍 재웠어요',
  '봄비가 와서 돌봄 교실에 있었어요',
])('finds none in "%s"', (note) => expect(subjectsOfNote(note, ['봄'])).toEqual([]));

it('takes a nickname literally', () => expect(subjectsOfNote('잘 놀았어요', ['.*', '('])).toEqual([]));
