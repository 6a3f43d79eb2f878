import type { ObservedBand, SchoolStage } from '@sherbet/core/age';
import type { Consents, Provider } from '@sherbet/core/api/account';
import type { TextStatus, Writer } from '@sherbet/core/api/fields';
import type { GuideAction, StageGuide, WeeklyGuide } from '@sherbet/core/api/guides';
import type { Insight, InsightKind } from '@sherbet/core/api/insights';
import type { Scores } from '@sherbet/core/axes';
import type { ActionMark, GuideSection, ReportSection } from '@sherbet/core/guide';
import type { Concern } from '@sherbet/core/safety/concerns';
import type { Topic } from '@sherbet/core/topics';
import { relations } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Sealed } from './cipher';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers column types from these */
const randomId = () => uuid().primaryKey().defaultRandom();
const instant = () => timestamp({ withTimezone: true, precision: 3 });
const sealed = () => text().$type<Sealed>();
const parentId = () =>
  uuid()
    .notNull()
    .references(() => parents.id, { onDelete: 'cascade' });
const childId = () =>
  uuid()
    .notNull()
    .references(() => children.id, { onDelete: 'cascade' });

/** The columns of a text that a writer makes and the app polls. */
const generated = () => ({
  id: randomId(),
  childId: childId(),
  status: text().$type<TextStatus>().notNull(),
  writer: text().$type<Writer>(),
  /** Counts requests: it varies the wording, and a job for an earlier one writes nothing. */
  attempt: integer().notNull().default(0),
  /** The inputs that were current when it was requested. When they change, it is made again. */
  basis: text().notNull().default(''),
  requestedAt: instant().notNull(),
});
/* eslint-enable @typescript-eslint/explicit-function-return-type */

export interface ConsentRecord {
  granted: boolean;
  /** The wording agreed to; for the model, also its operator. */
  version: string;
  at: string;
}

export const parents = pgTable(
  'parents',
  {
    id: randomId(),
    authProvider: text().$type<Provider>().notNull(),
    subject: text().notNull(),
    nickname: text().notNull().default(''),
    adFree: boolean().notNull().default(false),
    pushToken: text(),
    selfScores: jsonb().$type<Scores>(),
    selfObservedAt: instant(),
    consents: jsonb().$type<Partial<Record<keyof Consents, ConsentRecord>>>().notNull().default({}),
    appleGrant: sealed(),
    createdAt: instant().notNull(),
    lastActiveAt: instant().notNull(),
  },
  (table) => [unique('parents_identity').on(table.authProvider, table.subject)],
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), parentId: parentId(), expiresAt: instant().notNull() },
  (table) => [index('sessions_parent').on(table.parentId)],
);

export const generationQuotas = pgTable('generation_quotas', {
  parentId: parentId().primaryKey(),
  day: date().notNull(),
  used: integer().notNull(),
});

export const purchases = pgTable(
  'purchases',
  {
    transactionId: text().primaryKey(),
    parentId: parentId(),
    productId: text().notNull(),
    restoredAt: instant(),
  },
  (table) => [index('purchases_parent').on(table.parentId)],
);

export const children = pgTable(
  'children',
  {
    id: randomId(),
    parentId: parentId(),
    nickname: text().notNull(),
    birthDate: date().notNull(),
    sex: text().$type<'f' | 'm'>(),
    /** Null while the stage follows the birth date. */
    chosenStage: text().$type<SchoolStage>(),
    stageChosenOver: text().$type<SchoolStage>(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index('children_parent').on(table.parentId)],
);

/** Hashes of deleted children's ids, so that a repeated request cannot bring one back. */
export const deletedChildren = pgTable(
  'deleted_children',
  { parentId: parentId(), idHash: text().notNull() },
  (table) => [primaryKey({ columns: [table.parentId, table.idHash] })],
);

export const observationSets = pgTable(
  'observation_sets',
  {
    id: uuid().primaryKey(),
    childId: childId(),
    form: text().$type<ObservedBand>().notNull(),
    formVersion: smallint().notNull(),
    answers: jsonb().$type<(number | null)[]>().notNull(),
    answeredAt: jsonb().$type<number[]>().notNull(),
    status: text().$type<'draft' | 'submitted'>().notNull(),
    scores: jsonb().$type<Scores>(),
    /** The last answer of a draft, or the moment of submitting. */
    editedAt: instant().notNull(),
  },
  (table) => [index('observation_sets_newest').on(table.childId, table.status, table.editedAt)],
);

export const checkIns = pgTable(
  'check_ins',
  {
    id: uuid().notNull().defaultRandom(),
    childId: childId(),
    date: date().notNull(),
    mood: smallint().notNull(),
    energy: smallint().notNull(),
    sleep: smallint().notNull(),
    /** Every live note of the day by its digest: more than one only when two phones wrote at once. */
    notes: jsonb().$type<Record<string, Sealed>>().notNull(),
    noteDigest: text(),
    safetyFlag: boolean().notNull(),
    /** An emptied row stays, so that an older edit from another phone cannot revive the day. */
    removed: boolean().notNull(),
    editedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.childId, table.date] })],
);

export const reports = pgTable(
  'reports',
  {
    ...generated(),
    observationSetId: uuid()
      .notNull()
      .references(() => observationSets.id, { onDelete: 'cascade' }),
    content: jsonb().$type<Record<ReportSection, string>>(),
  },
  (table) => [
    index('reports_newest').on(table.childId, table.requestedAt),
    unique('reports_attempt').on(table.observationSetId, table.attempt),
  ],
);

export interface GuideContent extends Pick<WeeklyGuide, 'signals' | 'care' | 'checkIns'> {
  summary: string;
  actions: Record<GuideSection, Omit<GuideAction, 'mark'>>;
  mainSection: GuideSection;
  /** Of the check-ins that it rests on. */
  fingerprint: string;
}

export const weeklyGuides = pgTable(
  'weekly_guides',
  {
    ...generated(),
    weekStart: date().notNull(),
    content: jsonb().$type<GuideContent>(),
    /** What later weeks are planned from, kept apart from the much larger text. */
    trail: jsonb().$type<{ cardIds: string[]; signalKeys: string[] }>(),
    marks: jsonb().$type<Record<string, { mark: ActionMark | null; at: number }>>().notNull().default({}),
  },
  (table) => [unique('weekly_guides_week').on(table.childId, table.weekStart)],
);

export const stageGuides = pgTable(
  'stage_guides',
  {
    ...generated(),
    content: jsonb().$type<StageGuide['content']>(),
    /** The stage that `content` was written for. */
    schoolStage: text().$type<SchoolStage>(),
  },
  (table) => [unique('stage_guides_child').on(table.childId)],
);

export const relationshipInsights = pgTable(
  'relationship_insights',
  {
    ...generated(),
    kind: text().$type<InsightKind>().notNull(),
    siblingId: uuid().references(() => children.id, { onDelete: 'cascade' }),
    content: jsonb().$type<Insight['parts']>(),
  },
  (table) => [
    unique('relationship_insights_pair').on(table.childId, table.kind, table.siblingId).nullsNotDistinct(),
    index('relationship_insights_sibling').on(table.siblingId),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    /** A question and its reply share the id that the phone gave the question. */
    exchangeId: uuid().notNull(),
    childId: childId(),
    role: text().$type<'user' | 'assistant'>().notNull(),
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    text: sealed().notNull(),
    /** A question without the names known when it was asked, which may since have changed. */
    anonymousText: sealed(),
    safetyFlag: boolean().notNull().default(false),
    concerns: jsonb().$type<Concern[]>().notNull().default([]),
    topic: text().$type<Topic>(),
    topicChoices: jsonb().$type<Topic[]>().notNull().default([]),
    writer: text().$type<Writer>(),
    /** A question is held here, unseen, while its reply is being written. */
    awaitsReply: boolean().notNull().default(false),
    reportedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.childId, table.exchangeId, table.role] }),
    index('chat_messages_thread').on(table.childId, table.position),
  ],
);

export const chatMemories = pgTable('chat_memories', {
  childId: childId().primaryKey(),
  summary: sealed().notNull(),
  /** A JSON array of strings. */
  adviceGiven: sealed().notNull(),
  updatedAt: instant().notNull(),
});

/** One row, which tells at start-up whether the data key is this database's. */
export const keyChecks = pgTable('key_checks', { id: smallint().primaryKey(), digest: text().notNull() });

export const parentRelations = relations(parents, ({ many }) => ({ children: many(children) }));
export const childRelations = relations(children, ({ many, one }) => ({
  parent: one(parents, { fields: [children.parentId], references: [parents.id] }),
  drafts: many(observationSets, { relationName: 'sets' }),
  submittedSets: many(observationSets, { relationName: 'sets' }),
  checkIns: many(checkIns),
  guides: many(weeklyGuides),
  readyReports: many(reports, { relationName: 'reports' }),
  reports: many(reports, { relationName: 'reports' }),
}));
export const setRelations = relations(observationSets, ({ one }) => ({
  child: one(children, {
    fields: [observationSets.childId],
    references: [children.id],
    relationName: 'sets',
  }),
}));
export const checkInRelations = relations(checkIns, ({ one }) => ({
  child: one(children, { fields: [checkIns.childId], references: [children.id] }),
}));
export const guideRelations = relations(weeklyGuides, ({ one }) => ({
  child: one(children, { fields: [weeklyGuides.childId], references: [children.id] }),
}));
export const reportRelations = relations(reports, ({ one }) => ({
  child: one(children, { fields: [reports.childId], references: [children.id], relationName: 'reports' }),
  set: one(observationSets, { fields: [reports.observationSetId], references: [observationSets.id] }),
}));

export type ParentRow = typeof parents.$inferSelect;
/** As much of a parent as every request needs. */
export type SignedInParent = Pick<ParentRow, 'id' | 'consents'>;
export type ChildRow = typeof children.$inferSelect;
export type SetRow = typeof observationSets.$inferSelect;
export type CheckInRow = typeof checkIns.$inferSelect;
export type ReportRow = typeof reports.$inferSelect;
export type GuideRow = typeof weeklyGuides.$inferSelect;
export type InsightRow = typeof relationshipInsights.$inferSelect;
export type MessageRow = typeof chatMessages.$inferSelect;
