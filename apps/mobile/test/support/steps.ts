import { ANSWER_LABELS, itemsOf } from '@sherbet/core/forms';
import { act, fireEvent } from '@testing-library/react-native';
import { control, pass, tap, type } from './driver';

export const signIn = (button = 'Apple로 로그인') => tap('건너뛰기', button);

export const switchTo = (nickname) => tap(/아이 바꾸기$/, nickname);

export async function rate({ mood, energy, sleep }) {
  for (const name of [`기분 ${mood}점`, `활력 ${energy}점`, `잠 ${sleep}점`])
    fireEvent.press(control(new RegExp(`^${name}`)));
  await pass();
}

export async function checkIn(ratings, note?) {
  await tap(/^1월 6일 수요일, /);
  await rate(ratings);
  if (note) await type('메모 (선택)', note);
  await tap('저장');
}

export async function ask(text) {
  await type('상담 메시지', text);
  await tap('보내기');
}

/** Answers the first `count` cards of a form, each with the value that `valueOf` gives its item. */
export async function answerCards(form, valueOf, count?) {
  for (const item of itemsOf(form).slice(0, count)) {
    expect(item.text).toBeShown();
    fireEvent.press(control(ANSWER_LABELS[valueOf(item) - 1]));
    await act(() => jest.advanceTimersByTimeAsync(10));
    await act(() => jest.advanceTimersByTimeAsync(400));
  }
}
