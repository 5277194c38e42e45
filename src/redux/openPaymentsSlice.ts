import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {OpenPayment} from '../types/payments';
import {selectShift} from './staffSlice';

export const openPaymentsSlice = createSlice({
  name: 'openPayments',
  initialState: {items: [] as OpenPayment[]},
  reducers: {
    paymentOpened: (
      {items},
      {payload: payment}: PayloadAction<OpenPayment>,
    ) => ({
      items: [payment, ...items.filter(({id}) => id !== payment.id)],
    }),
    cancelRequested: ({items}, {payload: id}: PayloadAction<string>) => ({
      items: items.map(payment =>
        payment.id === id ? {...payment, isCancelling: true} : payment,
      ),
    }),
    paymentClosed: ({items}, {payload: id}: PayloadAction<string>) => ({
      items: items.filter(payment => payment.id !== id),
    }),
  },
  selectors: {selectAll: state => state.items},
});

export const {paymentOpened, cancelRequested, paymentClosed} =
  openPaymentsSlice.actions;

/** The signed-in centre's open payments or, with nobody signed in, the citizen's. */
export const selectOpenPayments = createSelector(
  openPaymentsSlice.selectors.selectAll,
  selectShift,
  (payments, shift) =>
    payments.filter(payment => payment.centreId === (shift?.centre.id ?? null)),
);
