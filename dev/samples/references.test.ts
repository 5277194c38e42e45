import {backendForEachTest} from '../testing/backendForEachTest';
import {sampleReferences} from './references';

const backend = backendForEachTest();

async function lookUp(reference: string) {
  return (await backend.citizen.get(`/references/${reference}`)).body;
}

it.each(['2025-06-01', '2040-06-01'])('has every status on %s', async day => {
  backend.setTime(day);

  const results = await Promise.all(
    Object.values(sampleReferences).map(lookUp),
  );

  expect(results.map(result => result.status ?? result.code)).toEqual([
    'VALID',
    'VALID',
    'PAID',
    'EXPIRED',
    'CANCELLED',
    'REFERENCE_NOT_FOUND',
  ]);
});

it("shows the bank's proof on the paid one", async () => {
  expect(await lookUp(sampleReferences.paid)).toMatchObject({
    concept: 'Acta de nacimiento',
    agency: 'Registro Civil',
    amountCents: 14700,
    paidAt: '2027-01-04T18:00:00.000Z',
    bank: 'Banco del Centro',
    folio: '77120945',
  });
});
