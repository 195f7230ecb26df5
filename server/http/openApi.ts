import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { profileSchema } from '../../core/records/account';
import { attemptSchema } from '../../core/records/attempt';
import { questionSchema, simulationSchema } from '../../core/records/content';
import { removalSchema } from '../../core/records/fields';
import { goalSchema } from '../../core/records/goal';
import { REFUSAL_STATUS } from '../../core/refusal';

const sentRefusals = Object.entries(REFUSAL_STATUS).filter(
  ([, status]) => status > 0,
);
const refusalSchema = z.object({
  code: z.enum(sentRefusals.map(([code]) => code)),
  message: z.string(),
});

/** A route's replies: this body, or a refusal. */
export function answers<Body extends z.ZodType>(body: Body): { 200: Body } {
  const replies = { 200: body, default: refusalSchema };
  return replies;
}

export async function describeApi(app: FastifyInstance): Promise<void> {
  const schemaRegistry = z
    .registry<{ id?: string }>()
    .add(attemptSchema, { id: 'Attempt' })
    .add(goalSchema, { id: 'Goal' })
    .add(profileSchema, { id: 'UserProfile' })
    .add(questionSchema, { id: 'Question' })
    .add(refusalSchema, { id: 'Refusal' })
    .add(removalSchema, { id: 'Removal' })
    .add(simulationSchema, { id: 'Simulation' });
  const statuses = sentRefusals.map(([code, status]) => `${code} ${status}`);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Corsia API',
        version: '1.0.0',
        description: `A refusal's code gives its status: ${statuses.join(', ')}. 429 and 503 come with Retry-After.`,
      },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ accessToken: [] }],
    },
    transform: createJsonSchemaTransform({ schemaRegistry }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}
