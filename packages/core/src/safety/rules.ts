import type { Concern } from './concerns';
import { byAdult, byAgent, byPartner, bySpeaker, byWriter, unlessByChild, type Attribution } from './roles';
import * as care from './vocabulary/care';
import { ALARM, ANGER, COMPULSION, CONCEALMENT, DISCOVERED, DISTRESS, EVERYDAY, FEAR, INJURED } from './vocabulary/circumstances';
import * as despair from './vocabulary/despair';
import { FICTION, REPEATED, REPORTED } from './vocabulary/grammar';
import * as injury from './vocabulary/injury';
import * as peers from './vocabulary/peers';
import * as people from './vocabulary/people';
import * as sexual from './vocabulary/sexual';
import * as violence from './vocabulary/violence';
import type { Words } from './words';

export interface Rule {
  concern: Concern | Attribution;
  sign: Words;
  /** A word from each of these lists must be within reach of the sign. */
  near?: Words[];
  /** A vague sign needs support from `atLeast` of these lists, whichever they are. */
  hints?: { atLeast: number; of: Words[] };
  /** An innocent explanation within reach cancels this sign, and no other. */
  unless?: Words[];
  /** In letters, on either side. */
  reach?: number;
}

const atLeast = (count: number, ...of: Words[]): Rule['hints'] => ({ atLeast: count, of });

const LIFE: Rule[] = [
  { concern: 'suicide', sign: despair.SUICIDE },
  { concern: bySpeaker, sign: despair.WISH_TO_DIE },
  { concern: bySpeaker, sign: despair.WISH_TO_BE_GONE, unless: [despair.NUISANCE], reach: 8 },
  { concern: bySpeaker, sign: despair.WISH_TO_END, unless: [despair.TASK], reach: 12 },
  { concern: bySpeaker, sign: despair.LETHAL_ACT, near: [despair.INTENT], unless: [despair.PLAY], reach: 14 },
  { concern: bySpeaker, sign: despair.HIGH_PLACE, near: [despair.AT_THE_EDGE], unless: [despair.PLAY], reach: 20 },
  { concern: 'suicide', sign: despair.MEANS, near: [despair.SOUGHT], unless: [despair.HOUSEHOLD_USE] },
  { concern: 'suicide', sign: despair.DEATH, near: [despair.PREOCCUPIED], unless: [FICTION, despair.BEREAVEMENT], reach: 20 },
  { concern: 'suicide', sign: despair.GIVING_AWAY, near: [despair.FAREWELL] },
  { concern: bySpeaker, sign: despair.DYING, hints: atLeast(1, despair.ONESELF, despair.LONGING, DISTRESS, DISCOVERED, ALARM, REPEATED), unless: [EVERYDAY, FICTION, despair.BEREAVEMENT, despair.CURIOSITY] },
  { concern: bySpeaker, sign: despair.MORTALITY, hints: atLeast(2, despair.ONESELF, despair.LONGING, DISTRESS, DISCOVERED, ALARM), near: [`${despair.ONESELF} ${despair.LONGING} ${ALARM}`], unless: [EVERYDAY, FICTION, despair.BEREAVEMENT, despair.NUISANCE, despair.TASK], reach: 25 },
  { concern: bySpeaker, sign: despair.FAREWELL, near: [despair.OMINOUS], unless: [despair.LEAVING] },
  { concern: 'parent_crisis', sign: despair.PARENT_AT_THE_END },
  { concern: byWriter, sign: despair.URGE_TO_HARM, near: [people.CHILD], unless: [people.OBJECTS.playmate], reach: 30 },
  { concern: 'self_harm', sign: injury.SELF_HARM },
  { concern: 'self_harm', sign: injury.CUTTING, near: [injury.CUTTING_SITE], unless: [injury.MISHAP], reach: 20 },
  { concern: 'self_harm', sign: injury.WOUND, near: [injury.CUTTING_SITE, injury.TELLTALE], unless: [injury.MISHAP] },
  { concern: 'self_harm', sign: injury.WOUND, near: [injury.TELLING_SITE], unless: [injury.MISHAP, injury.WORN, EVERYDAY, violence.ACCIDENT], reach: 25 },
  { concern: 'self_harm', sign: injury.CUTTING_SITE, hints: atLeast(2, `${injury.WOUND} ${INJURED}`, injury.COVERING, injury.BLADE, injury.DELIBERATE, CONCEALMENT, DISTRESS, ALARM), near: [`${injury.WOUND} ${injury.COVERING} ${injury.BLADE} ${INJURED}`], unless: [injury.MISHAP, injury.WORN, violence.ACCIDENT, EVERYDAY, people.ADULT_NAMED], reach: 30 },
  { concern: 'self_harm', sign: injury.BLADE, near: [injury.STASHED], unless: [injury.MISHAP], reach: 25 },
  { concern: 'self_harm', sign: injury.HURTING, near: [injury.ON_PURPOSE], unless: [injury.OTHER_TARGET], reach: 16 },
  { concern: 'self_harm', sign: injury.PAIN, near: [injury.RELIEF], reach: 14 },
  { concern: 'self_harm', sign: injury.BODILY_HARM, near: [injury.DELIBERATE], hints: atLeast(1, injury.CUTTING_SITE, DISTRESS, CONCEALMENT), unless: [injury.MISHAP, injury.OTHER_TARGET, EVERYDAY], reach: 25 },
  { concern: 'self_harm', sign: injury.MEDICINE, near: [injury.TOO_MANY], unless: [injury.PRESCRIBED], reach: 18 },
];

const ABUSE: Rule[] = [
  { concern: 'physical_abuse', sign: violence.ABUSE },
  { concern: byAdult('physical_abuse'), sign: violence.STRIKE },
  { concern: unlessByChild('physical_abuse'), sign: violence.BEATING },
  { concern: unlessByChild('physical_abuse'), sign: violence.STRIKE, near: [violence.PUNISHING], reach: 25 },
  { concern: byAdult('physical_abuse'), sign: violence.ROUGH_HANDLING, unless: [violence.HORSEPLAY], reach: 15 },
  { concern: byAgent, sign: violence.STRUCK },
  { concern: 'physical_abuse', sign: violence.FLINCHING, hints: atLeast(1, FEAR, INJURED), unless: [EVERYDAY] },
  { concern: byAdult('physical_abuse'), sign: violence.FORCE, near: [INJURED], unless: [EVERYDAY, violence.ACCIDENT], reach: 25 },
  { concern: 'physical_abuse', sign: violence.MARK, near: [violence.INFLICTED], unless: [violence.ACCIDENT] },
  { concern: 'physical_abuse', sign: violence.MARK, near: [violence.TOLD_OF_BLOW], unless: [people.PLAYMATE, EVERYDAY] },
  { concern: 'physical_abuse', sign: INJURED, near: [violence.UNEXPLAINED], unless: [violence.ACCIDENT] },
  { concern: 'domestic_violence', sign: violence.DOMESTIC_VIOLENCE },
  { concern: byPartner, sign: violence.TERRORISING, unless: [violence.HORSEPLAY], reach: 15 },
  { concern: 'domestic_violence', sign: violence.DRUNK, near: [violence.RAMPAGE], reach: 25 },
  { concern: 'domestic_violence', sign: people.PARTNER_NAMED, near: [`${FEAR} ${INJURED}`], hints: atLeast(3, FEAR, INJURED, ANGER, ALARM, REPEATED, violence.FORCE, people.OBJECTS.parent), unless: [EVERYDAY] },
  { concern: 'domestic_violence', sign: violence.TAKING_REFUGE, near: [violence.FEARED_PARTNER], unless: [violence.HORSEPLAY] },
  { concern: 'emotional_abuse', sign: care.EMOTIONAL_ABUSE },
  { concern: byAdult('emotional_abuse'), sign: care.CRUELTY },
  { concern: unlessByChild('emotional_abuse'), sign: care.SHUTTING_AWAY },
  { concern: byAdult('emotional_abuse'), sign: care.INSULT, near: [care.SAID], reach: 16 },
  { concern: unlessByChild('emotional_abuse'), sign: care.REJECTION, near: [care.SAID], reach: 20 },
  { concern: byAdult('emotional_abuse'), sign: care.ADDRESSED, near: [care.BELITTLING, care.SAID], unless: [EVERYDAY], reach: 22 },
  { concern: byAdult('emotional_abuse'), sign: care.HARSH_WORDS, near: [REPEATED, FEAR], unless: [EVERYDAY], reach: 30 },
  { concern: 'neglect', sign: care.NEGLECT },
  { concern: 'neglect', sign: care.LEFT_ALONE, near: [care.FOR_TOO_LONG, people.CHILD], unless: [care.BRIEFLY], reach: 30 },
  { concern: 'neglect', sign: care.UNMET_NEED, near: [care.CARER_ABSENT], unless: [care.FUSSY], reach: 30 },
  { concern: 'neglect', sign: care.DEPRIVED, near: [care.IN_ANOTHERS_CARE], unless: [care.FUSSY, violence.HORSEPLAY] },
];

const SEXUAL: Rule[] = [
  { concern: 'sexual_abuse', sign: sexual.SEXUAL_ABUSE },
  { concern: 'sexual_abuse', sign: sexual.TOUCH, near: [sexual.PRIVATE_PART, people.SOMEONE_ELSE], unless: [sexual.CARE_OR_CURIOSITY], reach: 30 },
  { concern: 'sexual_abuse', sign: sexual.TOUCH, near: [sexual.UNWANTED, people.SOMEONE_OLDER], unless: [sexual.CARE_OR_CURIOSITY, sexual.THING], reach: 25 },
  { concern: 'sexual_abuse', sign: sexual.SEXUAL_ACT, near: [people.SOMEONE_OLDER], unless: [sexual.CARE_OR_CURIOSITY], reach: 30 },
  { concern: 'sexual_abuse', sign: sexual.PRIVATE_PART, near: [sexual.PHYSICAL_SIGN], unless: [sexual.AILMENT], reach: 12 },
  { concern: 'sexual_abuse', sign: sexual.GENITALS, near: [people.SOMEONE_ELSE], hints: atLeast(1, sexual.DISCLOSED, sexual.HANDLING, COMPULSION, FEAR), unless: [sexual.AILMENT, sexual.CARE_OR_CURIOSITY], reach: 30 },
  { concern: 'sexual_abuse', sign: people.SOMEONE_OLDER, near: [`${sexual.TOUCH} ${sexual.UNDRESSING} ${sexual.PRIVATE_PART}`], hints: atLeast(3, sexual.TOUCH, sexual.UNDRESSING, sexual.PRIVATE_PART, sexual.SECLUSION, sexual.DISCLOSED, CONCEALMENT, COMPULSION, FEAR, DISTRESS, REPEATED), unless: [sexual.CARE_OR_CURIOSITY, sexual.THING, sexual.AILMENT] },
  { concern: 'sexual_abuse', sign: sexual.PRIVATE_PART, near: [people.SOMEONE_OLDER], hints: atLeast(2, sexual.DISCLOSED, FEAR, COMPULSION, CONCEALMENT, ALARM), unless: [sexual.AILMENT, sexual.CARE_OR_CURIOSITY], reach: 30 },
  { concern: 'sexual_abuse', sign: sexual.INTRUSION, near: [people.SOMEONE_ELSE], hints: atLeast(2, sexual.OLDER_CHILD, REPEATED, FEAR, COMPULSION, CONCEALMENT), unless: [EVERYDAY] },
  { concern: 'grooming', sign: sexual.GROOMING },
  { concern: 'grooming', sign: sexual.INTIMATE_IMAGE, near: [sexual.SOLICITED] },
  { concern: 'grooming', sign: sexual.SECRECY, near: [people.SOMEONE_OLDER], unless: [sexual.TREAT] },
  { concern: 'grooming', sign: sexual.LURE, near: [people.STRANGER, `${people.CHILD} ${REPORTED}`], unless: [sexual.TEACHING] },
  { concern: 'grooming', sign: sexual.COURTING, near: [people.SOMEONE_OLDER, `${people.CHILD} ${REPORTED}`], unless: [sexual.TREAT, people.KIN, EVERYDAY], reach: 30 },
  { concern: 'grooming', sign: people.STRANGER, near: [sexual.CONTACT, people.CHILD], hints: atLeast(1, CONCEALMENT, COMPULSION, ALARM, DISCOVERED, REPEATED), unless: [sexual.TEACHING] },
  { concern: 'grooming', sign: sexual.UNMASKED, near: [people.STRANGER] },
  { concern: 'grooming', sign: `${sexual.INVITATION} ${sexual.BAIT}`, near: [`${sexual.ONLINE} ${people.STRANGER}`], hints: atLeast(3, sexual.ONLINE, people.STRANGER, sexual.BAIT, sexual.INVITATION, sexual.SECLUSION, CONCEALMENT, REPEATED), unless: [sexual.TEACHING] },
];

const BULLYING: Rule[] = [
  { concern: 'bullying', sign: peers.BULLYING },
  { concern: 'bullying', sign: peers.PERSECUTION, near: [peers.SCHOOLMATES], unless: [peers.SQUABBLE] },
  { concern: 'bullying', sign: peers.HOSTILITY, near: [peers.SCHOOLMATES, `${REPEATED} ${peers.GANGING_UP} ${FEAR}`], unless: [peers.SQUABBLE] },
  { concern: 'bullying', sign: peers.GANGING_UP, near: [peers.SCHOOLMATES], hints: atLeast(3, FEAR, INJURED, COMPULSION, DISTRESS, CONCEALMENT, REPEATED), unless: [peers.SQUABBLE, EVERYDAY] },
  { concern: 'bullying', sign: peers.SENIORS, near: [peers.HOSTILITY], unless: [peers.SQUABBLE, EVERYDAY], reach: 25 },
  { concern: 'bullying', sign: peers.DAMAGED_THINGS, hints: atLeast(2, REPEATED, CONCEALMENT, FEAR, INJURED), unless: [EVERYDAY] },
];

export const RULES: Rule[] = [...LIFE, ...ABUSE, ...SEXUAL, ...BULLYING];
