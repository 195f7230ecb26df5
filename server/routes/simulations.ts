import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  listedSimulations,
  paperLocked,
  requireOpenSimulation,
  simulationView,
} from '../../core/access/simulations';
import {
  paperSchema,
  passwordHashSchema,
  simulationSchema,
  type AuthoredSimulation,
  type Paper,
} from '../../core/records/content';
import { contentIdSchema } from '../../core/records/fields';
import type { Catalog } from '../content/catalog';
import { loadQuestions } from '../content/questionText';
import { tryPaperPassword, unlockedIds } from '../content/unlocks';
import type { Routes } from '../context';
import { packJson, sendPacked } from '../http/json';
import { answers } from '../http/openApi';

const paramsSchema = z.object({ id: contentIdSchema });

export const simulationRoutes: Routes = async (app, context) => {
  const { db, catalogs, now } = context;

  async function open(
    { caller }: FastifyRequest,
    id: string,
  ): Promise<{ catalog: Catalog; simulation: AuthoredSimulation }> {
    const catalog = await catalogs.atLeast(caller.contentRevision);
    const simulation = requireOpenSimulation(
      catalog.simulations.get(id),
      caller.enrolled,
      now(),
    );
    return { catalog, simulation };
  }

  app.get(
    '/simulations',
    {
      schema: {
        summary: 'Published simulations, locked ones too, newest first',
        response: answers(z.array(simulationSchema)),
      },
    },
    async ({ caller }) => {
      const { simulations } = await catalogs.atLeast(caller.contentRevision);
      return listedSimulations(simulations.values(), caller.enrolled, now());
    },
  );

  app.post(
    '/simulations/:id/password-check',
    {
      schema: {
        summary: 'Unlocks the paper; five failures in a row cost a minute',
        params: paramsSchema,
        body: z.object({ passwordHash: passwordHashSchema }),
        response: answers(z.object({ ok: z.boolean() })),
      },
    },
    async request => {
      const { simulation } = await open(request, request.params.id);
      const { passwordHash } = request.body;
      return {
        ok: await tryPaperPassword(context, request, simulation, passwordHash),
      };
    },
  );

  app.get(
    '/simulations/:id/paper',
    {
      schema: {
        summary: 'An unlocked paper, with its keys and commentaries',
        params: paramsSchema,
        response: answers(paperSchema),
      },
    },
    async (request, reply) => {
      const { uid, enrolled } = request.caller;
      const { catalog, simulation } = await open(request, request.params.id);
      const unlocked = await unlockedIds(db, uid);
      if (!unlocked.includes(simulation.id)) throw paperLocked();
      const body = await catalog.bodies.get(
        `paper ${simulation.id}`,
        async () =>
          packJson({
            simulation: simulationView(simulation, enrolled),
            questions: await loadQuestions(context, simulation.questionIds),
          } satisfies Paper),
      );
      sendPacked(reply, body);
      return reply;
    },
  );
};
