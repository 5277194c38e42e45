import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Upload, UploadRefusal} from '../types/uploads';
import {launched, wentOnline} from './phoneSlice';
import {signedIn} from './staffSlice';

interface UploadsState {
  items: Upload[];
}

const RETRY_DELAYS_MS = [30_000, 2 * 60_000, 10 * 60_000];

function change(
  {items}: UploadsState,
  id: string,
  changes: Partial<Upload>,
): UploadsState {
  return {
    items: items.map(upload =>
      upload.id === id ? {...upload, ...changes} : upload,
    ),
  };
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {items: []} as UploadsState,
  reducers: {
    uploadQueued: ({items}, {payload: upload}: PayloadAction<Upload>) => ({
      items: [upload, ...items],
    }),
    uploadStarted: (state, {payload: id}: PayloadAction<string>) =>
      change(state, id, {state: 'UPLOADING'}),
    uploadDone: (state, {payload: id}: PayloadAction<string>) =>
      change(state, id, {state: 'DONE'}),
    /** Back in the queue without spending a try. */
    uploadPostponed: (state, {payload: id}: PayloadAction<string>) =>
      change(state, id, {state: 'QUEUED'}),
    uploadTryFailed(
      state,
      {payload: {upload, at}}: PayloadAction<{upload: Upload; at: number}>,
    ) {
      const delay = RETRY_DELAYS_MS[upload.failedTries];
      return change(state, upload.id, {
        state: delay === undefined ? 'FAILED' : 'QUEUED',
        failedTries: upload.failedTries + 1,
        nextAttemptAt: at + (delay ?? 0),
      });
    },
    uploadRefused: (
      state,
      {
        payload: {id, refusal},
      }: PayloadAction<{id: string; refusal: UploadRefusal}>,
    ) => change(state, id, {state: 'FAILED', refusal}),
    uploadRetried: (state, {payload: id}: PayloadAction<string>) =>
      change(state, id, {
        state: 'QUEUED',
        failedTries: 0,
        nextAttemptAt: 0,
        refusal: null,
      }),
    uploadForgotten: ({items}, {payload: id}: PayloadAction<string>) => ({
      items: items.filter(upload => upload.id !== id),
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(launched, ({items}) => {
        for (const interrupted of items.filter(
          upload => upload.state === 'UPLOADING',
        )) {
          interrupted.state = 'QUEUED';
        }
      })
      .addCase(wentOnline, ({items}) => {
        for (const upload of items) {
          upload.nextAttemptAt = 0;
        }
      })
      .addCase(signedIn, ({items}, {payload: {centre}}) => {
        for (const upload of items.filter(
          ({centreId}) => centreId === centre.id,
        )) {
          upload.nextAttemptAt = 0;
        }
      }),
  selectors: {
    /** Newest first. */
    selectUploads: state => state.items,
    selectVoucherUpload: (state, paymentId: string) =>
      state.items.find(
        ({subject}) =>
          subject.kind === 'VOUCHER' && subject.payment.id === paymentId,
      ),
  },
});

export const {
  uploadQueued,
  uploadStarted,
  uploadDone,
  uploadPostponed,
  uploadTryFailed,
  uploadRefused,
  uploadRetried,
  uploadForgotten,
} = uploadsSlice.actions;
export const {selectUploads, selectVoucherUpload} = uploadsSlice.selectors;
