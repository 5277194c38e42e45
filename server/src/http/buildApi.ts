import {fastify, type FastifyBaseLogger} from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type {Services} from '../services';
import {addClerkRecognition} from '../staff/access';
import {addRoutes} from './addRoutes';
import type {Api} from './api';
import {ApiError} from './ApiError';
import {addRateLimit, setSecurityHeaders} from './guards';
import {replyWithError} from './replyWithError';
import {RequestLog} from './RequestLog';

const JSON_MAX_BYTES = 16 * 1024;

/** Many clients call every POST JSON, even one that has no body. */
function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
}

export async function buildApi(services: Services): Promise<Api> {
  const {settings} = services;
  const loggerInstance: FastifyBaseLogger = services.log;
  const api = fastify({
    loggerInstance,
    logController: new RequestLog(),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: JSON_MAX_BYTES,
    requestTimeout: 60_000,
    // A request that has reached a stopping server is served like any other.
    return503OnClosing: false,
    // An address that cannot be read is refused before any hook runs.
    frameworkErrors: (error, request, reply) =>
      setSecurityHeaders(request, reply, () =>
        replyWithError(error, request, reply),
      ),
  }).withTypeProvider<ZodTypeProvider>();

  acceptEmptyJson(api);
  api.setValidatorCompiler(validatorCompiler);
  // TypeScript checks replies against their schemas; parsing each one again would only cost time.
  api.setSerializerCompiler(() => body => JSON.stringify(body));
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() => {
    throw new ApiError('ROUTE_NOT_FOUND', 'There is no such route.');
  });

  api.addHook('onRequest', setSecurityHeaders);
  addClerkRecognition(api, services);
  await addRateLimit(api, settings.RATE_LIMIT_PER_MINUTE);
  addRoutes(api, services);
  return api;
}
