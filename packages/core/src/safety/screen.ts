import { CONCERNS, type Concern } from './concerns';

const SIGNS: Record<Concern, RegExp> = {
  suicide: /(^| )자살|(죽고|사라지고) ?싶/,
  self_harm: /(^| )자해|손목을 ?[긋그]/,
  parent_crisis: /같이 ?죽|해칠 ?것/,
  physical_abuse: /학대(?!비)|(아이|애)를 ?때[리려렸]/,
  sexual_abuse: /성추행|성폭[행력]/,
  emotional_abuse: /폭언/,
  neglect: /방임|굶[기겨겼]/,
  grooming: /그루밍|몸 ?사진/,
  bullying: /왕따|학폭|학교 ?폭력/,
  domestic_violence: /가정 ?폭력/,
};

/** The concerns that a parent's message or note raises, most urgent first. */
export function screenForConcerns(text: string): Concern[] {
  const composed = text.normalize('NFC');
  return CONCERNS.filter((concern) => SIGNS[concern].test(composed));
}
