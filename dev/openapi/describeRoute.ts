import {
  errorBodySchema,
  errorStatuses,
  fileFieldsSchema,
  PHOTO_MAX_BYTES,
  type ErrorCode,
} from '@al-corriente/contract';
import type {FastifySchema, RouteOptions} from 'fastify';
import {z} from 'zod';
import {staffOnly} from '../../server/src/staff/access';

type Replies = Record<string, object>;

const jpeg = z.file().mime('image/jpeg').max(PHOTO_MAX_BYTES);

function reply(
  description: string,
  schema: object,
  type = 'application/json',
): object {
  return {description, content: {[type]: {schema}}};
}

// A route's own schema covers only JSON.
const otherBodies: Record<string, FastifySchema> = {
  'POST /staff/files': {
    consumes: ['multipart/form-data'],
    body: z.union(
      fileFieldsSchema.options.map(fields =>
        z.object({...fields.shape, photo: jpeg}),
      ),
    ),
  },
  'GET /staff/files/:id': {
    response: {200: reply('The photo', jpeg, 'image/jpeg')},
  },
  'GET /checkout/:ending': {
    response: {
      200: reply('A page that decides nothing', z.string(), 'text/html'),
    },
  },
  'POST /staff/sign-out': {
    response: {204: z.undefined().describe('Signed out')},
  },
};

function successReplies(bodies: Replies = {}): Replies {
  const descriptions: Record<string, string> =
    201 in bodies
      ? {200: 'A repeat: what the first call created', 201: 'Created'}
      : {};
  return Object.fromEntries(
    Object.entries(bodies).map(([status, body]) => [
      status,
      reply(descriptions[status] ?? 'OK', body),
    ]),
  );
}

function errorReplies(codes: ErrorCode[]): Replies {
  return Object.fromEntries(
    codes
      .map(code => errorStatuses[code])
      .map(status => {
        const alike = codes.filter(code => errorStatuses[code] === status);
        return [status, reply(alike.join(' or '), errorBodySchema)];
      }),
  );
}

function needsToken(route: RouteOptions): boolean {
  return [route.preParsing].flat().includes(staffOnly.preParsing);
}

function commonErrors(route: RouteOptions, schema: FastifySchema): ErrorCode[] {
  const codes: ErrorCode[] = ['INTERNAL_ERROR'];
  if (schema.body || schema.params || schema.querystring) {
    codes.push('INVALID_REQUEST');
  }
  if (schema.body) {
    codes.push('TOO_LARGE', 'UNSUPPORTED_MEDIA_TYPE');
  }
  if (needsToken(route)) {
    codes.push('SIGN_IN_REQUIRED');
  }
  if (route.config?.rateLimit !== false) {
    codes.push('RATE_LIMITED');
  }
  return codes;
}

/** A route's schema, with its security and everything that it can answer. */
export function describeRoute(route: RouteOptions): FastifySchema {
  const schema = {
    ...route.schema,
    response: successReplies(route.schema?.response as Replies | undefined),
    ...otherBodies[`${route.method} ${route.url}`],
  };
  const errors = [...commonErrors(route, schema), ...(schema.errors ?? [])];
  return {
    ...schema,
    security: needsToken(route) ? [{staffToken: []}] : [],
    response: {...(schema.response as Replies), ...errorReplies(errors)},
  };
}
