import AsyncStorage from '@react-native-async-storage/async-storage';
import { itemsOf } from '@sherbet/core/forms';
import {
  drawn,
  labelled,
  launch,
  launchWith,
  reinstall,
  restart,
  setOnline,
  tap,
  texts,
} from './support/driver';
import { FakeApi } from './support/fakeApi';
import { REPLIES } from './support/fakeTexts';
import { HANEUL, JIU, RATINGS, SELF_HARM, signedInFamily, TODAY, UNOBSERVED } from './support/family';
import { phone } from './support/phone';
import { answerCards, ask, checkIn, signIn, switchTo } from './support/steps';

it('takes a new parent from Apple sign-in to Parent setup, with no children', async () => {
  const api = new FakeApi();
  await launch(api);
  await signIn();
  expect('부모님 정보').toBeShown();
  expect(api.account.home()).toMatchObject({ parent: { authProvider: 'apple' }, children: [] });
});

it('asks for the first child on an empty Home, and draws no hexagon', async () => {
  await launchWith();
  expect('첫 아이를 추가해 주세요').toBeShown();
  expect(drawn('hexagon-shape')).toHaveLength(0);
});

it('scores creativity 100 and the rest 0 when only creativity is answered with 5', async () => {
  const { api } = await launchWith(UNOBSERVED);
  await tap('관찰 체크 시작하기', '시작하기');
  await answerCards('preschooler', ({ axis }) => (axis === 'creativity' ? 5 : 1));
  await tap('제출하기');
  expect('하늘이의 리포트').toBeShown();
  expect(labelled(/리더십 0점, 사회성 0점, 창의성 100점, 탐구심 0점, 끈기 0점, 공감 0점/)).toHaveLength(1);
  expect(api.account.home().children[0].typeKey).toMatch(/^creativity_/);
});

it.each([
  ['online', true],
  ['offline', false],
])('reopens at the eleventh card after ten answers given %s', async (_, isOnline) => {
  const { api } = await launchWith(UNOBSERVED);
  await setOnline(api, isOnline);
  await tap('관찰 체크 시작하기', '시작하기');
  await answerCards('preschooler', () => 4, 10);
  await restart(api);
  expect('11 / 30').toBeShown();
  expect(itemsOf('preschooler')[10].text).toBeShown();
});

it('keeps one record when the same day is saved again', async () => {
  const { api, childId } = await launchWith(HANEUL);
  await checkIn(RATINGS);
  await checkIn({ ...RATINGS, mood: 2 });
  expect(api.account.checkIns(childId)).toMatchObject([{ date: TODAY, mood: 2 }]);
  expect('기분 2 · 활력 3 · 잠 5').toBeShown();
});

it('keeps the selected child across tabs and a restart', async () => {
  const { api } = await launchWith(HANEUL, JIU);
  await tap('가이드');
  await switchTo('지우');
  await tap('상담', '가이드');
  expect(labelled(/^지우, .+, 아이 바꾸기$/)).toHaveLength(1);
  expect('지우 가이드 1판').toBeShown();
  await restart(api);
  expect(labelled(/^지우, .+, 아이 바꾸기$/)).toHaveLength(1);
});

it('shows the reply and the help banner for a message about self-harm', async () => {
  await launchWith(HANEUL);
  await tap('상담');
  await ask(SELF_HARM);
  expect(REPLIES.flagged).toBeShown();
  expect(drawn('safety-banner')).toHaveLength(1);
});

it('sends a repeated question to the same thread, and shows the reply that refers back', async () => {
  await launchWith(HANEUL);
  await tap('상담');
  await ask('밤에 잠을 안 자요');
  await ask('밤에 잠을 안 자요');
  expect(REPLIES.again).toBeShown();
  expect(texts(REPLIES.first)).toHaveLength(1);
});

it('shows no banner after buying ad removal, reinstalling and restoring', async () => {
  const { api } = await launchWith(HANEUL);
  expect(drawn('ad-banner')).toHaveLength(1);
  await tap('설정', '광고 제거');
  // Otherwise signing in would bring the purchase back, and Restore would prove nothing.
  api.account.parent.adFree = false;
  await reinstall(api);
  await signIn();
  expect(drawn('ad-banner')).toHaveLength(1);
  await tap('설정', '구매 복원');
  expect('구매 내역을 복원했어요.').toBeShown();
  await tap('뒤로');
  expect(drawn('ad-banner')).toHaveLength(0);
  expect(api.account.parent.adFree).toBe(true);
});

it('shows the cached report in airplane mode, and sends a check-in once back online', async () => {
  const { api, childId } = await launchWith(HANEUL);
  await setOnline(api, false);
  await restart(api);
  await tap('리포트 보기');
  expect('하늘 리포트 1판').toBeShown();
  await tap('뒤로');
  await checkIn(RATINGS);
  expect('보내기를 기다리는 중').toBeShown();
  expect(api.account.checkIns(childId)).toEqual([]);
  await setOnline(api, true);
  expect(api.account.checkIns(childId)).toMatchObject([{ date: TODAY, ...RATINGS }]);
  expect('보내기를 기다리는 중').not.toBeShown();
});

it('deletes the account after two confirmations, and signs in again to an empty app', async () => {
  const { api } = await launchWith(HANEUL, JIU);
  await switchTo('지우');
  await tap('설정', '계정 삭제', '삭제 계속하기');
  expect(api.account).not.toBeNull();
  await tap('영구 삭제');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  await signIn();
  expect('부모님 정보').toBeShown();
  expect(api.account.children).toEqual([]);
});

it('asks for the self-observation before a parent–child comparison, then returns to it', async () => {
  const { api } = await signedInFamily(HANEUL);
  await launch(api);
  await tap('관계', '부모와 아이');
  expect('부모 자기 관찰이 필요해요').toBeShown();
  await tap('자기 관찰 시작하기', '시작하기');
  await answerCards('parent', () => 4);
  await tap('제출하기');
  expect(drawn('hexagon-overlay')).toHaveLength(1);
  expect('하늘 관계 1판').toBeShown();
});
