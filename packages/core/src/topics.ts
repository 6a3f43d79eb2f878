export const TOPIC_LABELS = {
  sleep: '잠',
  eating: '식사',
  tantrums: '떼와 화',
  anxiety: '걱정과 불안',
  siblings: '형제 관계',
  friends: '친구 관계',
  shyness: '낯가림',
  homework: '숙제와 공부',
  focus: '집중',
  screens: '스마트폰과 영상',
  lying: '거짓말',
  defiance: '반항과 고집',
  school_refusal: '등원·등교 거부',
  puberty: '사춘기',
  confidence: '자신감',
  career: '진로와 적성',
  reading: '책 읽기',
  toilet: '배변',
  routines: '생활 습관',
  parent_stress: '부모 마음',
} as const;

export type Topic = keyof typeof TOPIC_LABELS;
export const TOPICS = Object.keys(TOPIC_LABELS) as [Topic, ...Topic[]];
