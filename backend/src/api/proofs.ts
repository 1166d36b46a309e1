import multipart, { type MultipartFile, type MultipartValue } from '@fastify/multipart';
import { MAX_SIGNATURE_BYTES } from '@fleet/domain/proof';
import { proofAnswer, proofBody, reviewBody } from '@fleet/domain/wire/crew-actions';
import { id } from '@fleet/domain/wire/fields';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { Refusal } from '../services/common/refusal.ts';
import { readSignature } from '../services/deliveries/delivery-reading.ts';
import { reviewProof } from '../services/evidence/proof-review.ts';
import { submitProof } from '../services/evidence/proofs.ts';
import { CREW, DISPATCHERS, EVERY_ROLE } from './guards.ts';
import { params, type Api } from './parts.ts';

const JSON_FIELDS = new Set(['pointCount', 'lat', 'lon', 'strokes']);
const pngFile = z.custom<Buffer>((value) => Buffer.isBuffer(value)).meta({ type: 'string', format: 'binary' });
const proofForm = proofBody.extend({ signature: pngFile.optional() });

/** Text that is no JSON is left for the schema to refuse by name. */
async function valueOf(part: MultipartFile | MultipartValue): Promise<unknown> {
  if (part.type === 'file') return part.toBuffer();
  if (part.valueTruncated) throw new Refusal('too_large');
  if (!JSON_FIELDS.has(part.fieldname) || typeof part.value !== 'string') return part.value;
  try {
    return part.value === '' ? undefined : JSON.parse(part.value);
  } catch {
    return part.value;
  }
}

async function readForm(request: FastifyRequest): Promise<void> {
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) entries.push([part.fieldname, await valueOf(part)]);
  } catch (error) {
    const tooLarge = error instanceof Refusal || (error as { statusCode?: number }).statusCode === 413;
    throw new Refusal(tooLarge ? 'too_large' : 'unreadable');
  }
  request.body = Object.fromEntries(entries);
}

export async function proofRoutes(api: Api): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: MAX_SIGNATURE_BYTES, fieldSize: MAX_SIGNATURE_BYTES, files: 1, fields: 16 },
  });
  api.post(
    '/deliveries/:id/proof',
    {
      config: CREW,
      preValidation: readForm,
      schema: { params, consumes: ['multipart/form-data'], body: proofForm, response: { 200: proofAnswer } },
    },
    ({ call, params, body }) => submitProof(call, params.id, body, body.signature),
  );

  const review = {
    config: DISPATCHERS,
    schema: { params: params.extend({ proofId: id }), body: reviewBody, response: { 200: proofAnswer } },
  };
  api.post('/deliveries/:id/held-proofs/:proofId/accept', review, ({ call, params, body }) =>
    reviewProof(call, params, 'accepted', body.note),
  );
  api.post('/deliveries/:id/held-proofs/:proofId/dismiss', review, ({ call, params, body }) =>
    reviewProof(call, params, 'dismissed', body.note),
  );

  api.get(
    '/files/:id',
    { config: EVERY_ROLE, schema: { params, produces: ['image/png'], response: { 200: pngFile } } },
    async ({ call, params }, reply) => {
      const png = await readSignature(call, params.id);
      return reply.type('image/png').send(png);
    },
  );
}
