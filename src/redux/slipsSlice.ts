import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Slip} from '../types/slips';

export const slipsSlice = createSlice({
  name: 'slips',
  initialState: {items: [] as Slip[]},
  reducers: {
    slipKept: ({items}, {payload: slip}: PayloadAction<Slip>) => ({
      items: [slip, ...items.filter(({id}) => id !== slip.id)],
    }),
    slipDeleted: ({items}, {payload: id}: PayloadAction<string>) => ({
      items: items.filter(slip => slip.id !== id),
    }),
  },
  selectors: {selectSlips: state => state.items},
});

export const {slipKept, slipDeleted} = slipsSlice.actions;
export const {selectSlips} = slipsSlice.selectors;

/** The references that have a receipt on this phone. */
export const selectPaidReferences = createSelector(
  selectSlips,
  slips =>
    new Set(
      slips.filter(slip => slip.kind === 'RECEIPT').map(slip => slip.reference),
    ),
);
