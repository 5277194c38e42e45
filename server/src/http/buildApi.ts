import {fastify, type FastifyBaseLogger} from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {addFileRoutes} from '../files/routes';
import {addReturnPages} from '../payments/returnPages';
import {addPaymentRoutes} from '../payments/routes';
import {addReferenceRoutes} from '../references/routes';
import type {Services} from '../services';
import {addClerkRecognition} from '../staff/access';
import {addStaffRoutes} from '../staff/routes';
import {addTurnRoutes} from '../turns/routes';
import {addVehicleRoutes} from '../vehicles/routes';
import type {Api} from './api';
import {ApiError} from './ApiError';
import {addRateLimit, addSecurityHeaders} from './guards';
import {addHealthRoutes} from './healthRoutes';
import {replyWithError} from './replyWithError';
import {RequestLog} from './RequestLog';

const JSON_MAX_BYTES = 16 * 1024;

async function addRoutes(api: Api, services: Services): Promise<void> {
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

export async function buildApi(services: Services): Promise<Api> {
  const {settings} = services;
  const loggerInstance: FastifyBaseLogger = services.log;
  const api = fastify({
    loggerInstance,
    logController: new RequestLog(),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: JSON_MAX_BYTES,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  // TypeScript checks replies against their schemas; parsing each one again would only cost time.
  api.setSerializerCompiler(() => body => JSON.stringify(body));
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() => {
    throw new ApiError('ROUTE_NOT_FOUND', 'There is no such route.');
  });

  addSecurityHeaders(api);
  addClerkRecognition(api, services);
  await addRateLimit(api, settings.RATE_LIMIT_PER_MINUTE);
  api.register(scope => addRoutes(scope, services));
  return api;
}
