import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { AXES, AXIS_LABELS, type Scores } from '@sherbet/core/axes';
import { cleanText, TEXT_LIMITS, textLength } from '@sherbet/core/text';
import { generateText, type LanguageModel, Output } from 'ai';
import { z } from 'zod';
import type { Log } from '../log';
import type { ModelSettings } from '../settings';
import type { Draft, Texts } from './draft';
import { type Flaw, flawIn, flawInPhrase } from './outputChecks';
import { COUNSELLING_PROMPT } from './prompts/counselling';
import { REWRITING_PROMPTS } from './prompts/rewriting';

const TRIES = 2;
/** Both tries together. Chat must answer inside the app's 20 s. */
export const MODEL_DEADLINES_MS = { job: 120_000, chat: 17_000 };

export interface ChatBrief {
  age: number;
  scores: Scores | null;
  summary: string;
  recentMessages: { role: 'user' | 'assistant'; text: string }[];
  adviceGiven: string[];
  message: string;
  plan: string | null;
}

const chatAnswerSchema = z.object({
  reply: z.string(),
  summary: z.string(),
  newAdvice: z.array(z.string()),
  safetyFlag: z.boolean(),
});
export interface ChatAnswer extends Omit<z.infer<typeof chatAnswerSchema>, 'summary'> {
  /** Null when the model's summary cannot be used. */
  summary: string | null;
}

interface Question<Answer> {
  system: string;
  data: { scores: Scores | null };
  schema: z.ZodType<Answer>;
  flawOf: (answer: Answer) => Flaw | null | undefined;
  deadlineMs: number;
}

export class ModelWriter {
  private readonly model: LanguageModel;

  constructor(
    { url, name, key }: ModelSettings,
    private readonly log: Log,
    private readonly deadlinesMs = MODEL_DEADLINES_MS,
  ) {
    const provider = { name: 'operator', baseURL: url, apiKey: key, supportsStructuredOutputs: true };
    this.model = createOpenAICompatible(provider).chatModel(name);
  }

  /** Null when neither try gave text that may be shown. */
  async rewrite({ kind, age, scores, texts }: Draft): Promise<Texts | null> {
    const mentionsSibling = Object.values(texts).some((text) => text.includes('{상대}'));
    const data = { age, scores, plan: texts };
    return this.ask({
      system: REWRITING_PROMPTS[kind],
      data,
      schema: z.object(
        Object.fromEntries(Object.keys(texts).map((key) => [key, z.string().overwrite(cleanText)])),
      ),
      flawOf: (answer) =>
        Object.values(answer)
          .map((text) => (!mentionsSibling && text.includes('{상대}') ? 'stray_token' : flawIn(text)))
          .find(Boolean),
      deadlineMs: this.deadlinesMs.job,
    });
  }

  async counsel(brief: ChatBrief): Promise<ChatAnswer | null> {
    const answer = await this.ask({
      system: COUNSELLING_PROMPT,
      data: brief,
      schema: chatAnswerSchema,
      // A flagged message gets the built-in safety reply, so a flaw in the model's must not lose the flag.
      flawOf: ({ reply, safetyFlag }) => (safetyFlag ? null : flawIn(reply)),
      deadlineMs: this.deadlinesMs.chat,
    });
    if (!answer) return null;
    const { reply, summary, newAdvice, safetyFlag } = answer;
    return {
      reply: cleanText(reply),
      safetyFlag,
      summary: flawInPhrase(summary) || textLength(summary) > TEXT_LIMITS.memory ? null : cleanText(summary),
      newAdvice: newAdvice.filter((title) => title.length <= 80 && !flawInPhrase(title)).slice(0, 3),
    };
  }

  private async ask<Answer>({
    system,
    data,
    schema,
    flawOf,
    deadlineMs,
  }: Question<Answer>): Promise<Answer | null> {
    const { scores } = data;
    const labelled = scores && Object.fromEntries(AXES.map((axis) => [AXIS_LABELS[axis], scores[axis]]));
    const abortSignal = AbortSignal.timeout(deadlineMs);
    for (let tried = 0; tried < TRIES && !abortSignal.aborted; tried++) {
      try {
        const { output } = await generateText({
          model: this.model,
          system,
          prompt: JSON.stringify({ ...data, scores: labelled }),
          output: Output.object({ schema }),
          maxOutputTokens: 4000,
          maxRetries: 0,
          abortSignal,
        });
        const flaw = flawOf(output);
        if (!flaw) return output;
        this.log(`model output refused: ${flaw}`);
      } catch (error) {
        this.log('model call failed', error);
      }
    }
    return null;
  }
}
