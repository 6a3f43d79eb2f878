import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { control, labelled, launch, launchWith, pass, setOnline, tap, type, wakeAt } from './support/driver';
import { HANEUL, JIU, RATINGS, signedInFamily, TODAY } from './support/family';
import { rate } from './support/steps';

const setClock = (moment) => jest.setSystemTime(new Date(moment));

describe('while the app runs', () => {
  it('moves Home to the new day at midnight, and offers yesterday', async () => {
    setClock('2027-01-06T23:59:50+09:00');
    await launchWith(HANEUL);
    await pass(20_000);
    expect('1월 7일 목요일').toBeShown();
    await tap('어제 컨디션 기록하기');
    expect('어제, 1월 6일 수요일').toBeShown();
  });

  it.each([
    ['today', /^1월 6일 수요일, /, TODAY],
    ['the oldest day allowed', /^12월 31일 목요일, /, '2026-12-31'],
  ])('saves a form opened at 23:59 for %s to the date that it shows', async (_, cell, date) => {
    setClock('2027-01-06T23:59:30+09:00');
    const { api, childId } = await launchWith(HANEUL);
    await tap(cell);
    await rate(RATINGS);
    await pass(60_000);
    await tap('저장');
    expect(api.account.checkIns(childId)).toMatchObject([{ date }]);
  });

  it('turns to the new week’s guide on Monday, and keeps the last one readable', async () => {
    await launchWith(HANEUL);
    await tap('가이드');
    expect('1월 4일~1월 10일').toBeShown();
    await wakeAt('2027-01-11T00:00:05+09:00');
    expect('1월 11일~1월 17일').toBeShown();
    await tap('지난 가이드 보기', /1월 4일~1월 10일/);
    expect('하늘이의 지난 가이드').toBeShown();
    expect('1월 4일~1월 10일').toBeShown();
  });

  it('moves the school stage on 1 March, and asks about one that the parent chose', async () => {
    setClock('2027-02-28T23:00:00+09:00');
    const born2020 = { ...HANEUL, birthDate: '2020-06-01' };
    const { api } = await launchWith(born2020);
    expect('만 6세 · 취학 전').toBeShown();
    await wakeAt('2027-03-01T07:00:00+09:00');
    expect('만 6세 · 초등 저학년').toBeShown();
    expect('학교 단계를 확인해 주세요').not.toBeShown();

    api.account.changeChild(api.account.children[0].child.id, { schoolStage: 'preschool' });
    await wakeAt('2030-03-01T07:00:00+09:00');
    expect('학교 단계를 확인해 주세요').toBeShown();
  });

  it('opens the observation check on the second birthday, even offline', async () => {
    const { api } = await launchWith({ nickname: '콩이', birthDate: '2025-01-07' });
    await setOnline(api, false);
    expect('관찰 체크는 2027년 1월 7일에 열려요').toBeShown();
    await wakeAt('2027-01-07T00:00:05+09:00');
    expect('관찰 체크 시작하기').toBeShown();
  });
});

/** The props of the open picker: a dialog on Android, a view in a sheet on iOS. */
const picker = () =>
  Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;

describe.each([
  ['Asia/Seoul', '+09:00'],
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
])('on a phone in %s', (zone, offset) => {
  beforeEach(() => setTimeZone(zone));

  it('saves check-ins to the phone’s own day at both ends of it', async () => {
    const { api, childId } = await launchWith({ ...JIU, scores: null });
    for (const moment of ['2027-12-31T23:50', '2028-01-01T00:10', '2028-02-29T23:50']) {
      await wakeAt(`${moment}:00${offset}`);
      await tap('오늘 컨디션 기록하기');
      await rate(RATINGS);
      await tap('저장');
    }
    expect(api.account.checkIns(childId).map(({ date }) => date)).toEqual([
      '2028-02-29',
      '2028-01-01',
      '2027-12-31',
    ]);
  });

  it('carries a birth date to the picker and back without a slip', async () => {
    const { api } = await launchWith();
    await tap('아이 추가하기');
    for (const [day, parts] of [
      ['2020-01-01', [2020, 0, 1]],
      ['2020-12-31', [2020, 11, 31]],
      ['2020-02-29', [2020, 1, 29]],
    ]) {
      await type('생년월일', day);
      await tap('달력에서 고르기');
      expect(picker().value.toDateString()).toBe(new Date(...parts).toDateString());
      for (const hour of [0, 23]) {
        await act(async () => picker().onValueChange({}, new Date(...parts, hour, 30)));
        if (Platform.OS === 'ios' && hour) await tap('완료');
      }
      expect(control('생년월일')).toHaveDisplayValue(day);
    }
    await type('아이 별명', '하늘');
    await tap('저장');
    expect(api.account.home().children).toMatchObject([{ birthDate: '2020-02-29' }]);
  });
});

it('leaves an open picker alone when the form redraws', async () => {
  const { api } = await launchWith();
  await tap('아이 추가하기', '달력에서 고르기');
  await setOnline(api, false);
  // Opening Android's dialog again would put its wheels back.
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

it('keeps two days apart after a flight across the date line', async () => {
  setClock('2027-01-06T10:00:00+09:00');
  const { api, childId } = await signedInFamily(HANEUL);
  api.account.saveCheckIn(childId, TODAY, RATINGS);
  await launch(api);
  setTimeZone('America/Los_Angeles');
  await wakeAt('2027-01-05T20:00:00-08:00');
  await tap('오늘 컨디션 기록하기');
  await rate({ ...RATINGS, mood: 1 });
  await tap('저장');
  expect(api.account.checkIns(childId)).toMatchObject([
    { date: TODAY, mood: 4 },
    { date: '2027-01-05', mood: 1 },
  ]);
  expect(labelled(/^1월 5일 화요일, 기분 1/)).toHaveLength(1);
});
