import {fileFieldsSchema} from '@al-corriente/contract';
import type {FastifyError, FastifyRequest} from 'fastify';
import {ApiError} from '../http/ApiError';
import type {Upload} from './queries';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

async function readParts(
  request: FastifyRequest,
): Promise<Record<string, unknown>> {
  const parts = new Map<string, unknown>();
  for await (const part of request.parts()) {
    parts.set(
      part.fieldname,
      part.type === 'file' ? await part.toBuffer() : part.value,
    );
  }
  return Object.fromEntries(parts);
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const {photo, ...otherParts} = await readParts(request).catch(
    (error: FastifyError) => {
      throw error.statusCode === 413
        ? new ApiError('TOO_LARGE', 'Send one photo of 5 MB at most.')
        : new ApiError(
            'INVALID_REQUEST',
            `The form cannot be read: ${error.message}`,
          );
    },
  );

  const fields = fileFieldsSchema.safeParse(otherParts);
  if (!fields.success) {
    const faults = fields.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new ApiError('INVALID_REQUEST', faults.join(', '));
  }
  if (!Buffer.isBuffer(photo)) {
    throw new ApiError('INVALID_REQUEST', 'The form has no file named photo.');
  }
  if (!photo.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('UNSUPPORTED_MEDIA_TYPE', 'The photo must be a JPEG.');
  }
  return {fields: fields.data, photo};
}
