import {
  fileDocumentSchema,
  fileQuerySchema,
  idParamsSchema,
  PHOTO_MAX_BYTES,
  type FileDocument,
} from '@al-corriente/contract';
import multipart from '@fastify/multipart';
import type {Api} from '../http/api';
import {ApiError} from '../http/ApiError';
import type {Services} from '../services';
import {clerkOf, staffOnly} from '../staff/access';
import {fileUpload} from './fileUpload';
import {findPhoto, listDocuments, type StoredDocument} from './queries';
import {readUpload} from './readUpload';

export async function addFileRoutes(
  api: Api,
  services: Services,
): Promise<void> {
  const {db, settings} = services;

  function toFileDocument(document: StoredDocument): FileDocument {
    return {
      ...document,
      mediaUrl: `${settings.PUBLIC_URL}/staff/files/${document.id}`,
      uploadState: 'DONE',
    };
  }

  await api.register(multipart, {
    limits: {fileSize: PHOTO_MAX_BYTES, files: 1, fields: 8, fieldSize: 200},
  });

  api.post(
    '/staff/files',
    {
      ...staffOnly,
      schema: {
        summary: 'File a signed voucher or a serial photo',
        errors: ['PAYMENT_NOT_FOUND', 'KEY_REUSED', 'PAYMENT_NOT_APPROVED'],
        response: {200: fileDocumentSchema, 201: fileDocumentSchema},
      },
    },
    async (request, reply) => {
      const {document, isNew} = await fileUpload(
        services,
        await readUpload(request),
        clerkOf(request),
      );
      return reply.code(isNew ? 201 : 200).send(toFileDocument(document));
    },
  );

  api.get(
    '/staff/files',
    {
      ...staffOnly,
      schema: {
        summary:
          "List the documents in a vehicle's or a payment's digital file",
        querystring: fileQuerySchema,
        response: {200: fileDocumentSchema.array()},
      },
    },
    async request => {
      const documents = await listDocuments(
        db,
        clerkOf(request).centreId,
        request.query,
      );
      return documents.map(toFileDocument);
    },
  );

  api.get(
    '/staff/files/:id',
    {
      ...staffOnly,
      schema: {
        summary: "Download a document's JPEG",
        errors: ['FILE_NOT_FOUND'],
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const photo = await findPhoto(
        db,
        clerkOf(request).centreId,
        request.params.id,
      );
      if (!photo) {
        throw new ApiError('FILE_NOT_FOUND', 'File not found');
      }
      return reply.type('image/jpeg').send(photo);
    },
  );
}
