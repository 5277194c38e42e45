import {toFailure} from '../service/failures';
import {staffApi} from '../service/staffApi';
import type {Failure} from '../types/failures';
import type {Upload, UploadRefusal} from '../types/uploads';
import {selectIsLaunched, selectIsOnline} from './phoneSlice';
import type {RootState, StartListening, Thunk} from './rootReducer';
import {saveNow} from './saveNow';
import {selectShift} from './staffSlice';
import {
  selectUploads,
  uploadDone,
  uploadPostponed,
  uploadRefused,
  uploadStarted,
  uploadTryFailed,
} from './uploadsSlice';

const refusals: Partial<Record<Failure['code'], UploadRefusal>> = {
  TOO_LARGE: 'PHOTO_TOO_LARGE',
  UNSUPPORTED_MEDIA_TYPE: 'PHOTO_UNREADABLE',
  INVALID_REQUEST: 'PHOTO_UNREADABLE',
  PAYMENT_NOT_FOUND: 'WRONG_PAYMENT',
  PAYMENT_NOT_APPROVED: 'WRONG_PAYMENT',
};

function canSend(state: RootState, upload: Upload): boolean {
  return (
    selectIsLaunched(state) &&
    selectIsOnline(state) &&
    selectShift(state)?.centre.id === upload.centreId
  );
}

/** One at a time, which poor Wi-Fi can bear: the first that is due, oldest first. */
function selectNextUpload(state: RootState): Upload | undefined {
  const uploads = selectUploads(state);
  if (uploads.some(upload => upload.state === 'UPLOADING')) {
    return undefined;
  }
  return uploads
    .filter(upload => upload.state === 'QUEUED' && canSend(state, upload))
    .sort(
      (a, b) =>
        a.nextAttemptAt - b.nextAttemptAt ||
        Date.parse(a.createdAt) - Date.parse(b.createdAt),
    )[0];
}

function recordFailure(upload: Upload, {code}: Failure): Thunk {
  return async (dispatch, getState) => {
    const refusal = refusals[code];
    if (refusal) {
      dispatch(uploadRefused({id: upload.id, refusal}));
    } else if (code === 'SIGN_IN_REQUIRED' || !canSend(getState(), upload)) {
      dispatch(uploadPostponed(upload.id));
    } else {
      dispatch(uploadTryFailed({upload, at: Date.now()}));
    }
  };
}

function send(upload: Upload): Thunk {
  return async (dispatch, _getState, {device: {files}}) => {
    dispatch(uploadStarted(upload.id));
    try {
      // Sending a missing file would look like a network error.
      if (!(await files.exists(upload.fileName))) {
        dispatch(uploadRefused({id: upload.id, refusal: 'PHOTO_MISSING'}));
        return;
      }
      await dispatch(
        staffApi.endpoints.filePhoto.initiate(upload, {track: false}),
      ).unwrap();
    } catch (error) {
      await dispatch(recordFailure(upload, toFailure(error)));
      return;
    }
    dispatch(uploadDone(upload.id));
    // Until DONE is stored, a restart would send the photo again and needs the file.
    if (await dispatch(saveNow('uploads'))) {
      // A file left behind goes when its record is forgotten.
      await files.remove(upload.fileName).catch(() => {});
    }
  };
}

export function runUploadQueue(startListening: StartListening): void {
  startListening({
    // Coming to the foreground counts too, because timers stop in the background.
    predicate: (_action, now, before) =>
      now.uploads !== before.uploads ||
      now.phone !== before.phone ||
      now.staff.token !== before.staff.token,
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      const upload = selectNextUpload(listener.getState());
      if (upload) {
        await listener.delay(Math.max(0, upload.nextAttemptAt - Date.now()));
        await listener.dispatch(send(upload));
      }
    },
  });
}
