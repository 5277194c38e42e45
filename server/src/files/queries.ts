import type {
  FileDocument,
  FileFields,
  FileQuery,
  StaffUser,
} from '@al-corriente/contract';
import type {Queryable, Transaction} from '../database';

export type StoredDocument = Omit<FileDocument, 'mediaUrl' | 'uploadState'>;

export interface Upload {
  fields: FileFields;
  photo: Buffer;
}

const DOCUMENT_COLUMNS = `
  id, kind, payment_id AS "paymentId", serial, plate, uploaded_by AS "uploadedBy", created_at AS "createdAt"`;

// A vehicle's file is the whole state's; a voucher is its own centre's.
const VISIBLE_DOCUMENTS =
  "documents WHERE (kind = 'SERIAL_PHOTO' OR centre_id = $1)";

export async function findDocument(
  db: Queryable,
  centreId: string,
  id: string,
): Promise<StoredDocument | undefined> {
  const {rows} = await db.query<StoredDocument>(
    `SELECT ${DOCUMENT_COLUMNS} FROM ${VISIBLE_DOCUMENTS} AND id = $2`,
    [centreId, id],
  );
  return rows[0];
}

export async function findPhoto(
  db: Queryable,
  centreId: string,
  id: string,
): Promise<Buffer | undefined> {
  const {rows} = await db.query<{photo: Buffer}>(
    `SELECT photo FROM ${VISIBLE_DOCUMENTS} AND id = $2`,
    [centreId, id],
  );
  return rows[0]?.photo;
}

export async function listDocuments(
  db: Queryable,
  centreId: string,
  query: FileQuery,
): Promise<StoredDocument[]> {
  const {rows} = await db.query<StoredDocument>(
    `SELECT ${DOCUMENT_COLUMNS} FROM ${VISIBLE_DOCUMENTS} AND (serial = $2 OR payment_id = $3)
     ORDER BY created_at DESC`,
    [centreId, query.serial, query.paymentId],
  );
  return rows;
}

/** Undefined when a document with this id is filed already. */
export async function insertDocument(
  tx: Transaction,
  {fields, photo}: Upload,
  clerk: StaffUser,
  now: Date,
): Promise<StoredDocument | undefined> {
  const subject =
    fields.kind === 'VOUCHER'
      ? [fields.paymentId, null, null]
      : [null, fields.serial, fields.plate || null];
  const {rows} = await tx.query<StoredDocument>(
    `INSERT INTO documents (id, kind, payment_id, serial, plate, centre_id, uploaded_by, photo, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${DOCUMENT_COLUMNS}`,
    [fields.id, fields.kind, ...subject, clerk.centreId, clerk.id, photo, now],
  );
  return rows[0];
}
