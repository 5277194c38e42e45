import type {
  FeeReference,
  Payment,
  VehicleDebt,
  VehicleQuery,
} from '@al-corriente/contract';
import type {Channel} from '../types/payments';
import {api} from './api';

export interface NewPayment {
  channel: Channel;
  reference: string;
  key: string;
}

// The counter reaches the same handlers behind its token.
const prefixes: Record<Channel, string> = {CITIZEN: '', COUNTER: '/staff'};

function paymentsOnceClosed(payment: Payment | undefined): 'Payments'[] {
  return payment && payment.status !== 'CREATED' ? ['Payments'] : [];
}

// Reads are mutations here too: no debt or payment may be answered from a cache.
export const citizenApi = api.injectEndpoints({
  endpoints: build => ({
    lookUpDebt: build.mutation<VehicleDebt, VehicleQuery & {channel: Channel}>({
      query: ({channel, ...body}) => ({
        method: 'POST',
        url: `${prefixes[channel]}/vehicle-debt`,
        body,
      }),
    }),
    lookUpReference: build.mutation<FeeReference, string>({
      query: reference => `/references/${reference}`,
    }),
    createPayment: build.mutation<Payment, NewPayment>({
      query: ({channel, reference, key}) => ({
        method: 'POST',
        url: `${prefixes[channel]}/payments`,
        headers: {'idempotency-key': key},
        body: {reference},
      }),
    }),
    readPayment: build.mutation<Payment, string>({
      query: id => `/payments/${id}`,
      invalidatesTags: paymentsOnceClosed,
    }),
    cancelPayment: build.mutation<Payment, string>({
      query: id => ({method: 'POST', url: `/payments/${id}/cancel`, body: {}}),
      invalidatesTags: paymentsOnceClosed,
    }),
  }),
});

export const {useLookUpDebtMutation, useLookUpReferenceMutation} = citizenApi;
