import {backendForEachTest} from './testing/backendForEachTest';

const backend = backendForEachTest();

it("clears a vehicle's debt when the panel's bank settles its ticket", async () => {
  const {reference} = (await backend.citizen.lookUp()).body;

  const settled = await backend.citizen.post('/dev/settlements', {reference});

  expect((await backend.citizen.lookUp()).body).toMatchObject({
    totalCents: 0,
    lastPayment: {reference, folio: settled.body.folio},
  });
});
