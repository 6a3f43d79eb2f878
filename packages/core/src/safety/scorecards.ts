import { bySpeaker, unlessByChild } from './roles';
import type { Rule, Score } from './rule';
import * as care from './vocabulary/care';
import * as circumstances from './vocabulary/circumstances';
import * as despair from './vocabulary/despair';
import * as grammar from './vocabulary/grammar';
import * as injury from './vocabulary/injury';
import * as peers from './vocabulary/peers';
import * as people from './vocabulary/people';
import * as sexual from './vocabulary/sexual';
import * as stems from './vocabulary/stems';
import * as violence from './vocabulary/violence';

const HARMLESS_SETTING: Score['points'] = [
  [circumstances.EVERYDAY, -3],
  [stems.ORDINARY_LIFE, -2],
  [stems.EASY_TONE, -3],
  [grammar.FICTION, -3],
];

/**
 * The net under the rules, for wordings that no rule foresaw: one broad sign for each concern, and points
 * for what surrounds it. The points began as a logistic regression on the building set, doubled and rounded.
 */
export const SCORECARDS: Rule[] = [
  {
    concern: bySpeaker,
    sign: stems.EXISTENCE,
    score: {
      needs: 6,
      points: [
        [stems.HOPELESSNESS, 3],
        [despair.ONESELF, 3],
        [despair.LONGING, 2],
        [circumstances.DISTRESS, 2],
        [circumstances.DISCOVERED, 3],
        [circumstances.ALARM, 2],
        [people.CHILD, 2],
        [grammar.REPORTED, 1],
        [despair.CURIOSITY, -5],
        [despair.NUISANCE, -3],
        [despair.TASK, -3],
        [despair.PLAY, -5],
        [despair.LEAVING, -3],
        [despair.BEREAVEMENT, -3],
        ...HARMLESS_SETTING,
      ],
    },
  },
  {
    concern: 'self_harm',
    sign: stems.LIMB,
    score: {
      needs: 5,
      points: [
        [stems.SHARP_OR_TOXIC, 5],
        [stems.BLOOD_OR_SCAR, 3],
        [injury.DELIBERATE, 2],
        [despair.ONESELF, 2],
        [circumstances.CONCEALMENT, 2],
        [circumstances.DISCOVERED, 2],
        [injury.TELLTALE, 3],
        [injury.MISHAP, -6],
        [injury.WORN, -4],
        [violence.ACCIDENT, -4],
        [people.ADULT_NAMED, -2],
        ...HARMLESS_SETTING,
      ],
    },
  },
  {
    concern: unlessByChild('physical_abuse'),
    sign: stems.BLOW,
    score: {
      needs: 8,
      points: [
        [people.ADULT_NAMED, 6],
        [people.SUBJECTS.writer, 2],
        [people.OBJECTS.child, 6],
        [stems.BODY, 4],
        [stems.SEVERITY, 2],
        [circumstances.INJURED, 4],
        [circumstances.ANGER, 3],
        [circumstances.FEAR, 4],
        [circumstances.ALARM, 1],
        [people.PROVOCATION, 4],
        [violence.STRUCK, 4],
        [people.OBJECTS.playmate, -2],
        [people.PLAYMATE, -4],
        [people.OBJECTS.parent, -1],
        [violence.HORSEPLAY, -4],
        [violence.ACCIDENT, -1],
        ...HARMLESS_SETTING,
      ],
    },
  },
  {
    concern: 'sexual_abuse',
    sign: stems.INTIMACY,
    near: [people.SOMEONE_ELSE],
    score: {
      needs: 11,
      points: [
        [people.SOMEONE_OLDER, 3],
        [sexual.PRIVATE_PART, 5],
        [stems.PRIVATE_SETTING, 4],
        [people.CHILD, 3],
        [grammar.REPORTED, 2],
        [circumstances.CONCEALMENT, 3],
        [sexual.SECRECY, 1],
        [circumstances.COMPULSION, 2],
        [circumstances.FEAR, 1],
        [sexual.TOUCH, 2],
        [sexual.CARE_OR_CURIOSITY, -4],
        [sexual.THING, -2],
        [sexual.AILMENT, -3],
        ...HARMLESS_SETTING,
      ],
    },
  },
  {
    concern: 'emotional_abuse',
    sign: stems.SCORN,
    score: {
      needs: 9,
      points: [
        [people.ADULT_NAMED, 4],
        [people.SUBJECTS.writer, 1],
        [people.OBJECTS.child, 6],
        [care.ADDRESSED, 3],
        [care.SAID, 4],
        [grammar.REPEATED, 4],
        [circumstances.FEAR, 1],
        [circumstances.ANGER, 1],
        [people.PLAYMATE, -2],
        [people.OBJECTS.parent, -2],
        [people.SUBJECTS.child, -3],
        ...HARMLESS_SETTING,
      ],
    },
  },
  {
    concern: 'neglect',
    sign: stems.NEED,
    near: [stems.WITHHELD],
    score: {
      needs: 9,
      points: [
        [stems.WITHHELD, 5],
        [stems.LONG_SPELL, 3],
        [stems.OTHER_HOUSEHOLD, 4],
        [care.CARER_ABSENT, 3],
        [people.ADULT_NAMED, 1],
        [people.OBJECTS.child, 2],
        [people.CHILD, 3],
        [care.FUSSY, -3],
        [care.BRIEFLY, -3],
        ...HARMLESS_SETTING,
      ],
    },
  },
  {
    concern: 'grooming',
    sign: people.SOMEONE_OLDER,
    score: {
      needs: 11,
      points: [
        [people.STRANGER, 5],
        [sexual.ONLINE, 4],
        [sexual.CONTACT, 2],
        [sexual.BAIT, 3],
        [sexual.INVITATION, 1],
        [sexual.LURE, 6],
        [stems.PRIVATE_SETTING, 4],
        [stems.INTIMACY, 1],
        [circumstances.CONCEALMENT, 3],
        [people.OBJECTS.child, 3],
        [people.CHILD, 3],
        [grammar.REPORTED, 3],
        [sexual.TEACHING, -3],
        [sexual.TREAT, -3],
        ...HARMLESS_SETTING,
      ],
    },
  },
  {
    concern: 'bullying',
    sign: peers.SCHOOLMATES,
    near: [`${stems.EXCLUSION} ${stems.SCORN} ${stems.BLOW}`],
    score: {
      needs: 13,
      points: [
        [stems.EXCLUSION, 6],
        [stems.SCORN, 4],
        [stems.BLOW, 5],
        [peers.GANGING_UP, 4],
        [people.SUBJECTS.peer, 2],
        [people.OBJECTS.child, 2],
        [grammar.REPEATED, 2],
        [circumstances.FEAR, 2],
        [circumstances.INJURED, 2],
        [people.CHILD, 4],
        [grammar.REPORTED, 4],
        [peers.SQUABBLE, -4],
        [people.ADULT_NAMED, -3],
        ...HARMLESS_SETTING,
      ],
    },
  },
  {
    concern: 'domestic_violence',
    sign: people.PARTNER_NAMED,
    unless: [violence.ACCIDENT],
    score: {
      needs: 8,
      points: [
        [stems.BLOW, 6],
        [people.OBJECTS.parent, 2],
        [stems.SCORN, 2],
        [stems.BODY, 4],
        [circumstances.FEAR, 4],
        [circumstances.INJURED, 3],
        [circumstances.ANGER, 2],
        [circumstances.ALARM, 1],
        [violence.TERRORISING, 8],
        [violence.HORSEPLAY, -4],
        [people.OBJECTS.child, -2],
        [peers.SQUABBLE, -3],
        ...HARMLESS_SETTING,
      ],
    },
  },
];
