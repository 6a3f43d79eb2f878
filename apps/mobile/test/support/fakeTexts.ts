import { mapSections, REPORT_SECTIONS } from '@sherbet/core/guide';

// Each text names its subject and version, so a test can tell which one is on screen.

export const reportText = (name, version) => ({
  sections: Object.fromEntries(
    REPORT_SECTIONS.map((section, index) => [section, index ? '리포트의 글' : `${name} 리포트 ${version}판`]),
  ),
});

const action = (section) => ({
  id: section,
  title: '함께 걷기',
  minutes: 10,
  approach: 'together',
  basis: 'age',
  axis: null,
  seen: '살펴본 모습',
  text: '저녁에 함께 걸어요.',
  why: '이맘때 잘 맞아요.',
  say: '같이 걸을까?',
  mark: null,
});

export const guideText = (name, version, checkIns) => ({
  summary: `${name} 가이드 ${version}판`,
  sections: mapSections(() => '가이드의 글'),
  actions: mapSections(action),
  mainSection: 'health',
  checkIns,
  checkInCount: checkIns.length,
});

export const stageText = (name, version) => ({
  content: { studyStrategy: `${name} 공부 전략 ${version}판`, careerDirection: '진로의 글' },
});

export const insightText = (name, version) => ({
  parts: { picture: `${name} 관계 ${version}판`, advice: '관계의 조언' },
});

export const REPLIES = {
  first: '잠자리 순서를 정해 보세요.',
  again: '지난번에 말씀드린 잠자리 순서는 어땠나요?',
  flagged: '먼저 아이 곁에 있어 주세요.',
};
