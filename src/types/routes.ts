import type {
  FeeReference,
  Payment,
  Turn,
  VehicleDebt,
} from '@al-corriente/contract';
import type {StackScreenProps} from '@react-navigation/stack';
import type {ApprovedPayment, Charge, PayableDebt, Printing} from './payments';
import type {BankSlip, Receipt} from './slips';
import type {NewVehicle} from './uploads';

export interface PaymentParams {
  charge: Charge;
  /** A payment that is already open, to follow instead of starting one. */
  paymentId?: string;
  /** Lets the bank be offered when the card fails. */
  debt?: PayableDebt;
}

export type CitizenRoutes = {
  Home: undefined;
  VehicleTaxLookup: undefined;
  DebtDetail: {debt: VehicleDebt};
  BankSlip: {slip: BankSlip; fromMySlips?: boolean};
  CardPayment: PaymentParams;
  Receipt: {receipt: Receipt; fromMySlips?: boolean};
  MySlips: undefined;
  ReferenceLookup: undefined;
  ReferenceResult: {reference: FeeReference};
  StaffSignIn: undefined;
};

export type StaffRoutes = {
  InternalHome: undefined;
  CounterLookup: undefined;
  CounterDebt: {debt: VehicleDebt};
  CounterTicket: {debt: PayableDebt};
  CounterPayment: PaymentParams;
  /** With `printing`, the payment has just been approved and its voucher prints by itself. */
  VoucherCapture: {payment: ApprovedPayment; printing?: Printing};
  TodaysPayments: undefined;
  PaymentDetail: {payment: Payment};
  Uploads: undefined;
  SerialPhoto: undefined;
  SerialCapture: {vehicle: NewVehicle};
  Turns: undefined;
  NewTurn: undefined;
  IssuedTurn: {turn: Turn};
};

export type CitizenScreenProps<Name extends keyof CitizenRoutes> =
  StackScreenProps<CitizenRoutes, Name>;
export type StaffScreenProps<Name extends keyof StaffRoutes> = StackScreenProps<
  StaffRoutes,
  Name
>;
