import {createAction} from '@reduxjs/toolkit';
import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import type {Failure} from '../types/failures';
import type {Environment} from './environment';
import {failureOfReply} from './failures';

const TIMEOUT_MS = 20_000;

export type SessionEnding = 'signedOut' | 'idle' | 'expired';
export const sessionEnded = createAction<SessionEnding>('staff/sessionEnded');

function tokenIn(state: unknown): string | null {
  return (state as {staff: {token: string | null}}).staff.token;
}

const baseQuery: BaseQueryFn<string | FetchArgs, unknown, Failure> = async (
  request,
  context,
  options,
) => {
  const token = tokenIn(context.getState());
  const send = fetchBaseQuery({
    baseUrl: (context.extra as Environment).apiUrl,
    timeout: TIMEOUT_MS,
    // Public routes get the token too, so that a busy centre is not rate-limited as one address.
    prepareHeaders(headers) {
      if (token && !headers.has('authorization')) {
        headers.set('authorization', `Bearer ${token}`);
      }
    },
  });

  const reply = await send(request, context, options);
  if (!reply.error) {
    return {data: reply.data};
  }
  const failure = failureOfReply(reply.error);
  // A late refusal of the last clerk's token must not sign out the next clerk.
  if (
    failure.code === 'SIGN_IN_REQUIRED' &&
    token &&
    token === tokenIn(context.getState())
  ) {
    context.dispatch(sessionEnded('expired'));
  }
  return {error: failure};
};

export const api = createApi({
  baseQuery,
  tagTypes: ['Payments', 'Turns'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
