import type {BankAgreement, Centre} from '@al-corriente/contract';

export const sampleBanks: BankAgreement[] = [
  {bank: 'Banco del Centro', agreement: '104233'},
  {bank: 'Banco del Valle', agreement: '88107'},
];

export const sampleCentres = {
  north: {id: 'norte', name: 'Centro Regional Norte'},
  south: {id: 'sur', name: 'Centro Regional Sur'},
} satisfies Record<string, Centre>;

const password = 'ventanilla-2027';

export const sampleClerks = {
  north1: {
    username: 'ventanilla1',
    name: 'Ventanilla 1',
    centreId: 'norte',
    password,
  },
  north2: {
    username: 'ventanilla2',
    name: 'Ventanilla 2',
    centreId: 'norte',
    password,
  },
  south: {
    username: 'ventanilla3',
    name: 'Ventanilla 3',
    centreId: 'sur',
    password,
  },
};
