import {LogController, type FastifyReply, type FastifyRequest} from 'fastify';

/** One line for each request, naming the route's pattern: its URL can hold a reference or a serial. */
export class RequestLog extends LogController {
  constructor() {
    super({disableRequestLogging: true});
  }

  requestCompleted(
    _error: Error | null,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }
}
