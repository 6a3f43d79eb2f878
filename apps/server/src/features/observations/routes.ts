import { idField } from '@sherbet/core/api/fields';
import { observationInput, observationSchema, pastSetSchema } from '@sherbet/core/api/observations';
import { z } from 'zod';
import { requireConsent } from '../accounts/consents';
import { childParams } from '../children/params';
import type { Routes } from '../services';
import { listSubmitted, presentSet } from './queries';
import { saveSet } from './saveSet';

export const observationRoutes: Routes = async (app, { services }) => {
  const { db, settings, now } = services;

  app.put(
    '/children/:childId/observations/:setId',
    {
      schema: {
        params: childParams.extend({ setId: idField }),
        body: observationInput,
        response: { 200: observationSchema },
      },
    },
    async ({ parent, child, params, body }) => {
      requireConsent(parent, 'childData', settings);
      return presentSet(
        await saveSet(services, parent, { child, id: params.setId, input: body, now: now() }),
      );
    },
  );

  app.get(
    '/children/:childId/observations',
    { schema: { params: childParams, response: { 200: z.array(pastSetSchema) } } },
    ({ child }) => listSubmitted(db, child.id),
  );
};
