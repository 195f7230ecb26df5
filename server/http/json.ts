import { gzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Every success has a body, so that a Wi-Fi portal's empty 200 cannot pass for one. */
export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE: z.infer<typeof doneSchema> = { ok: true };

const NOT_A_PAGE: Record<string, string> = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

export function speakJson(app: FastifyInstance): void {
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and document the API. Running them would parse each save twice.
  app.setSerializerCompiler(() => body => JSON.stringify(body));
  app.addHook('onRequest', ({ headers }, reply, done) => {
    // Many clients name a content type even when they send nothing.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    reply.headers(NOT_A_PAGE);
    done();
  });
}

/** A reply that many users share, serialised and compressed once. */
export interface PackedJson {
  plain: Buffer;
  gzipped: Buffer;
}

export function packJson(body: unknown): PackedJson {
  const plain = Buffer.from(JSON.stringify(body));
  return { plain, gzipped: gzipSync(plain) };
}

export function sendJson(reply: FastifyReply, json: Buffer): void {
  reply.type('application/json; charset=utf-8').send(json);
}

export function sendPacked(reply: FastifyReply, body: PackedJson): void {
  reply.header('vary', 'accept-encoding');
  // A header with weights is left for the compression plugin to negotiate.
  if (/\bgzip\s*(,|$)/.test(reply.request.headers['accept-encoding'] ?? '')) {
    sendJson(reply.header('content-encoding', 'gzip'), body.gzipped);
  } else {
    sendJson(reply, body.plain);
  }
}
