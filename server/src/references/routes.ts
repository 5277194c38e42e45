import {feeReferenceSchema, referenceQuerySchema} from '@al-corriente/contract';
import type {Api} from '../http/api';
import type {Services} from '../services';
import {lookUpReference} from './lookup';

export function addReferenceRoutes(api: Api, services: Services): void {
  api.get(
    '/references/:reference',
    {
      schema: {
        summary: 'Read the status of a vehicle or F7 reference',
        params: referenceQuerySchema,
        errors: ['INVALID_CHECK_DIGIT', 'REFERENCE_NOT_FOUND'],
        response: {200: feeReferenceSchema},
      },
    },
    request => lookUpReference(services, request.params.reference),
  );
}
