import {v4 as uuid} from 'uuid';
import {dayOf} from '../lib/dates';
import type {PhotoSubject, Upload} from '../types/uploads';
import type {Thunk} from './rootReducer';
import {saveNow} from './saveNow';
import {selectUploads, uploadForgotten, uploadQueued} from './uploadsSlice';

function subjectId(subject: PhotoSubject): string {
  return subject.kind === 'VOUCHER'
    ? subject.payment.id
    : subject.vehicle.serial;
}

/** Drops the failed photo that this one retakes, and what was filed on earlier days. */
function forgetOutdatedBy(upload: Upload): Thunk {
  return async (dispatch, getState, {device}) => {
    for (const older of selectUploads(getState())) {
      const isRetaken =
        older.state === 'FAILED' &&
        subjectId(older.subject) === subjectId(upload.subject);
      const isHistory =
        older.state === 'DONE' &&
        dayOf(older.createdAt) < dayOf(upload.createdAt);
      if (older.id !== upload.id && (isRetaken || isHistory)) {
        await device.files.remove(older.fileName);
        dispatch(uploadForgotten(older.id));
      }
    }
  };
}

/**
 * Rejects if the photo cannot be kept. Otherwise it is queued, and the answer says
 * whether the queue would also survive a restart.
 */
export function queuePhoto(
  temporaryUri: string,
  subject: PhotoSubject,
  centreId: string,
): Thunk<boolean> {
  return async (dispatch, _getState, {device}) => {
    const id = uuid();
    const upload: Upload = {
      id,
      centreId,
      subject,
      fileName: `${id}.jpg`,
      state: 'QUEUED',
      failedTries: 0,
      nextAttemptAt: 0,
      refusal: null,
      createdAt: new Date().toISOString(),
    };
    await device.files.keep(temporaryUri, upload.fileName);
    dispatch(uploadQueued(upload));
    const isSaved = await dispatch(saveNow('uploads'));
    if (isSaved) {
      // What cannot be removed now is tried again with the next photo.
      await dispatch(forgetOutdatedBy(upload)).catch(() => {});
    }
    return isSaved;
  };
}
