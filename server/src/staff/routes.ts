import {
  centreSchema,
  credentialsSchema,
  staffSessionSchema,
} from '@al-corriente/contract';
import type {Api} from '../http/api';
import type {Services} from '../services';
import {clerkOf, staffOnly} from './access';
import {listCentres} from './accounts';
import {signIn} from './signIn';
import {endToken} from './tokens';

export function addStaffRoutes(api: Api, services: Services): void {
  const {db} = services;

  api.get(
    '/centres',
    {
      schema: {
        summary: 'List the regional centres',
        response: {200: centreSchema.array()},
      },
    },
    () => listCentres(db),
  );

  api.post(
    '/staff/sign-in',
    {
      schema: {
        summary: 'Sign in and get a token',
        body: credentialsSchema,
        errors: ['INVALID_CREDENTIALS', 'SIGN_IN_LOCKED'],
        response: {200: staffSessionSchema},
      },
    },
    request => signIn(services, request.body),
  );

  api.post(
    '/staff/sign-out',
    {...staffOnly, schema: {summary: 'End this token'}},
    async (request, reply) => {
      await endToken(db, clerkOf(request));
      return reply.code(204).send();
    },
  );
}
