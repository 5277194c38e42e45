import {
  newTurnSchema,
  turnMoveParamsSchema,
  turnSchema,
} from '@al-corriente/contract';
import type {Api} from '../http/api';
import type {Services} from '../services';
import {clerkOf, staffOnly} from '../staff/access';
import {issueTurn, listTodaysTurns, moveTurn} from './queue';

export function addTurnRoutes(api: Api, services: Services): void {
  api.get(
    '/staff/turns',
    {
      ...staffOnly,
      schema: {
        summary: "List this centre's turns of today",
        response: {200: turnSchema.array()},
      },
    },
    request => listTodaysTurns(services, clerkOf(request).centreId),
  );

  api.post(
    '/staff/turns',
    {
      ...staffOnly,
      schema: {
        summary: 'Issue the next turn',
        body: newTurnSchema,
        response: {201: turnSchema},
      },
    },
    async (request, reply) => {
      const turn = await issueTurn(
        services,
        clerkOf(request).centreId,
        request.body,
      );
      return reply.code(201).send(turn);
    },
  );

  api.post(
    '/staff/turns/:id/:move',
    {
      ...staffOnly,
      schema: {
        summary: 'Call, serve, skip or cancel a turn',
        params: turnMoveParamsSchema,
        errors: ['TURN_NOT_FOUND', 'ILLEGAL_TURN_MOVE'],
        response: {200: turnSchema},
      },
    },
    request =>
      moveTurn(
        services,
        clerkOf(request).centreId,
        request.params.id,
        request.params.move,
      ),
  );
}
