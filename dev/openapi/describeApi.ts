import path from 'node:path';
import * as contract from '@al-corriente/contract';
import swagger from '@fastify/swagger';
import {fastify} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {version} from '../../contract/package.json';
import {addRoutes} from '../../server/src/http/addRoutes';
import type {Services} from '../../server/src/services';
import {describeRoute} from './describeRoute';

export const OPENAPI_FILE = path.join(__dirname, '../../docs/openapi.json');

const namedSchemas = {
  Centre: contract.centreSchema,
  Error: contract.errorBodySchema,
  FeeReference: contract.feeReferenceSchema,
  FileDocument: contract.fileDocumentSchema,
  Payment: contract.paymentSchema,
  StaffSession: contract.staffSessionSchema,
  Turn: contract.turnSchema,
  VehicleDebt: contract.vehicleDebtSchema,
};

for (const [id, schema] of Object.entries(namedSchemas)) {
  z.globalRegistry.add(schema, {id});
}

function componentSchemas(): Record<string, object> {
  const {schemas} = z.toJSONSchema(z.globalRegistry, {
    uri: id => `#/components/schemas/${id}`,
  });
  return Object.fromEntries(
    Object.entries(schemas).map(([id, {$id, $schema, ...schema}]) => [
      id,
      schema,
    ]),
  );
}

/** The OpenAPI document of the server's real routes. */
export async function describeApi(): Promise<object> {
  const api = fastify().withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Al Corriente',
        version,
        description:
          'Vehicle tax and government fee payments. `npm run openapi` writes this file from the schemas in contract/.',
      },
      components: {
        schemas: componentSchemas(),
        securitySchemes: {
          staffToken: {
            type: 'http',
            scheme: 'bearer',
            description: 'The token from POST /staff/sign-in',
          },
        },
      },
    },
    transform: documented =>
      jsonSchemaTransform({
        ...documented,
        schema: describeRoute(documented.route),
      }),
  });
  // No request is served, so the routes use no services.
  addRoutes(api, {} as Services);
  await api.ready();
  return api.swagger();
}
