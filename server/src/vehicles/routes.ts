import {vehicleDebtSchema, vehicleQuerySchema} from '@al-corriente/contract';
import type {FastifySchema} from 'fastify';
import type {Api} from '../http/api';
import type {Services} from '../services';
import {staffOnly} from '../staff/access';
import {lookUpDebt} from './lookup';

const schema = {
  summary: "Look up a vehicle's debt",
  body: vehicleQuerySchema,
  errors: ['VEHICLE_NOT_FOUND', 'SERIAL_MISMATCH'],
  response: {200: vehicleDebtSchema},
} satisfies FastifySchema;

export function addVehicleRoutes(api: Api, services: Services): void {
  api.post('/vehicle-debt', {schema}, request =>
    lookUpDebt(services, request.body),
  );
  api.post('/staff/vehicle-debt', {...staffOnly, schema}, request =>
    lookUpDebt(services, request.body),
  );
}
