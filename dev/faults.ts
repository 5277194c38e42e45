import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyInstance, FastifyRequest} from 'fastify';

/**
 * delay: answers after 3 seconds.   refuse: answers 503 and does nothing.
 * drop: does the work, then loses the reply.   hang: does nothing and never answers.
 */
export type Fault = 'delay' | 'refuse' | 'drop' | 'hang';

/** Picks the fault for a call. While its promise is pending, the call waits. */
export type FaultRule<Call> = (
  call: Call,
) => Fault | undefined | Promise<Fault | undefined>;

const DELAY_MS = 3000;

/** Makes a server misbehave on demand. */
export class FaultSwitch<Call extends string> {
  private rule: FaultRule<Call> | undefined;
  private readonly nextRules = new Map<Call, FaultRule<Call>>();

  /** Applies to every call from now on. With no rule, the server behaves again. */
  set(rule?: FaultRule<Call>): void {
    this.rule = rule;
  }

  /** Applies to the next such call only. */
  next(call: Call, fault: Fault): void {
    this.nextRules.set(call, () => fault);
  }

  /** Holds the next such call back. Resolves once it has arrived, with the function that lets it go on. */
  pauseNext(call: Call): Promise<(fault?: Fault) => void> {
    return new Promise(arrived => {
      this.nextRules.set(call, () => new Promise(resume => arrived(resume)));
    });
  }

  /** Whether a fault set with `next` still waits for its call. */
  isPending(): boolean {
    return this.nextRules.size > 0;
  }

  /** `callOf` names a request, or answers undefined to leave it alone. */
  attach(
    server: FastifyInstance,
    callOf: (request: FastifyRequest) => Call | undefined,
  ): void {
    const dropped = new WeakSet<FastifyRequest>();

    server.addHook('preHandler', async (request, reply) => {
      const call = callOf(request);
      const fault = call && (await this.take(call));
      if (fault === 'delay') {
        await sleep(DELAY_MS);
      } else if (fault === 'refuse') {
        return reply.code(503).send('Service Unavailable');
      } else if (fault === 'drop') {
        dropped.add(request);
      } else if (fault === 'hang') {
        reply.hijack();
      }
    });

    server.addHook('onSend', async request => {
      if (dropped.has(request)) {
        request.socket.destroy();
      }
    });
  }

  private async take(call: Call): Promise<Fault | undefined> {
    const rule = this.nextRules.get(call) ?? this.rule;
    this.nextRules.delete(call);
    return rule?.(call);
  }
}
