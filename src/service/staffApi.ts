import type {
  Centre,
  Credentials,
  FileDocument,
  NewTurn,
  Payment,
  StaffSession,
  Turn,
} from '@al-corriente/contract';
import type {TurnMove} from '@al-corriente/contract/turnRules';
import type {Files} from '../device/Device';
import type {Upload} from '../types/uploads';
import {api} from './api';
import type {Environment} from './environment';

async function formOf(
  {id, subject, fileName}: Upload,
  files: Files,
): Promise<FormData> {
  const form = new FormData();
  form.append('id', id);
  form.append('kind', subject.kind);
  if (subject.kind === 'VOUCHER') {
    form.append('paymentId', subject.payment.id);
  } else {
    form.append('serial', subject.vehicle.serial);
    form.append('plate', subject.vehicle.plate ?? '');
  }
  await files.appendPhoto(form, 'photo', fileName);
  return form;
}

export const staffApi = api.injectEndpoints({
  endpoints: build => ({
    centres: build.query<Centre[], void>({query: () => '/centres'}),
    signIn: build.mutation<StaffSession, Credentials>({
      query: body => ({method: 'POST', url: '/staff/sign-in', body}),
    }),
    // Takes the token, because the phone forgets it without waiting for this call.
    signOut: build.mutation<null, string>({
      query: token => ({
        method: 'POST',
        url: '/staff/sign-out',
        headers: {authorization: `Bearer ${token}`},
        body: {},
      }),
    }),
    centrePayments: build.query<Payment[], void>({
      query: () => '/staff/payments',
      providesTags: ['Payments'],
    }),
    filePhoto: build.mutation<FileDocument, Upload>({
      async queryFn(upload, {extra}, _options, send) {
        const body = await formOf(upload, (extra as Environment).device.files);
        const {data, error} = await send({
          method: 'POST',
          url: '/staff/files',
          body,
        });
        return error ? {error} : {data: data as FileDocument};
      },
      invalidatesTags: document =>
        document?.kind === 'VOUCHER' ? ['Payments'] : [],
    }),
    turns: build.query<Turn[], void>({
      query: () => '/staff/turns',
      providesTags: ['Turns'],
    }),
    issueTurn: build.mutation<Turn, NewTurn>({
      query: body => ({method: 'POST', url: '/staff/turns', body}),
      invalidatesTags: ['Turns'],
    }),
    moveTurn: build.mutation<Turn, {id: string; move: TurnMove}>({
      query: ({id, move}) => ({
        method: 'POST',
        url: `/staff/turns/${id}/${move}`,
        body: {},
      }),
      // On slow Wi-Fi the row would offer its old move until the list had been fetched again.
      async onQueryStarted(_move, {dispatch, queryFulfilled}) {
        const moved = await queryFulfilled.then(
          ({data}) => data,
          () => null,
        );
        dispatch(
          staffApi.util.updateQueryData('turns', undefined, turns =>
            turns.map(turn => (turn.id === moved?.id ? moved : turn)),
          ),
        );
      },
      invalidatesTags: ['Turns'],
    }),
  }),
});

export const {
  useCentresQuery,
  useTurnsQuery,
  useIssueTurnMutation,
  useMoveTurnMutation,
} = staffApi;
