import {addFileRoutes} from '../files/routes';
import {addReturnPages} from '../payments/returnPages';
import {addPaymentRoutes} from '../payments/routes';
import {addReferenceRoutes} from '../references/routes';
import type {Services} from '../services';
import {addStaffRoutes} from '../staff/routes';
import {addTurnRoutes} from '../turns/routes';
import {addVehicleRoutes} from '../vehicles/routes';
import type {Api} from './api';
import {addHealthRoutes} from './healthRoutes';

export function addRoutes(api: Api, services: Services): void {
  addHealthRoutes(api, services);
  addVehicleRoutes(api, services);
  addReferenceRoutes(api, services);
  addPaymentRoutes(api, services);
  addReturnPages(api);
  addStaffRoutes(api, services);
  addTurnRoutes(api, services);
  // In a scope of its own, so that no other route accepts multipart bodies.
  api.register(scope => addFileRoutes(scope, services));
}
