import {v4 as uuid} from 'uuid';
import {bankSlipOf} from '../lib/slips';
import type {PayableDebt} from '../types/payments';
import type {BankSlip, Slip} from '../types/slips';
import type {Thunk} from './rootReducer';
import {saveNow} from './saveNow';
import {selectSlips, slipDeleted, slipKept} from './slipsSlice';

/** A reference has one slip, however often it is asked for. */
export function keepBankSlip(debt: PayableDebt): Thunk<BankSlip> {
  return async (dispatch, getState) => {
    const earlier = selectSlips(getState()).find(
      ({kind, reference}) =>
        kind === 'BANK_SLIP' && reference === debt.reference,
    );
    const slip = bankSlipOf(
      debt,
      earlier?.id ?? uuid(),
      earlier?.createdAt ?? new Date().toISOString(),
    );
    dispatch(slipKept(slip));
    await dispatch(saveNow('slips'));
    return slip;
  };
}

/** Rejects, and keeps the slip in the list, if the phone would bring it back at the next launch. */
export function deleteSlip(slip: Slip): Thunk {
  return async (dispatch, _getState, {device}) => {
    await device.files.remove(slip.imageUri);
    dispatch(slipDeleted(slip.id));
    if (!(await dispatch(saveNow('slips')))) {
      dispatch(slipKept(slip));
      throw new Error('The slips could not be saved.');
    }
  };
}
