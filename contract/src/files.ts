import {z} from 'zod';
import {instant, plate, serial, uuid} from './fields';

export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;

export const fileFieldsSchema = z.discriminatedUnion('kind', [
  z.object({id: uuid, kind: z.literal('VOUCHER'), paymentId: uuid}),
  z.object({
    id: uuid,
    kind: z.literal('SERIAL_PHOTO'),
    serial,
    // A form sends a field that was left empty as ''.
    plate: plate.or(z.literal('')).optional(),
  }),
]);
export type FileFields = z.infer<typeof fileFieldsSchema>;

export const fileQuerySchema = z
  .object({serial: serial.optional(), paymentId: uuid.optional()})
  .refine(
    query => Boolean(query.serial) !== Boolean(query.paymentId),
    'give either serial or paymentId',
  );
export type FileQuery = z.infer<typeof fileQuerySchema>;

export const fileDocumentSchema = z.object({
  id: uuid,
  kind: z.enum(['VOUCHER', 'SERIAL_PHOTO']),
  paymentId: uuid.nullable(),
  serial: serial.nullable(),
  plate: plate.nullable(),
  mediaUrl: z.url(),
  uploadedBy: z.string(),
  uploadState: z.enum(['QUEUED', 'UPLOADING', 'DONE', 'FAILED']),
  createdAt: instant,
});
export type FileDocument = z.infer<typeof fileDocumentSchema>;
