import {referenceQuerySchema} from '@al-corriente/contract';
import {z} from 'zod';
import type {Api} from '../server/src/http/api';
import type {Services} from '../server/src/services';
import type {FaultSwitch} from './faults';
import type {StandInProcessor} from './processor/startProcessor';
import {settleAtBank} from './settleAtBank';

interface Controlled {
  services: Services;
  processor: StandInProcessor;
  faults: FaultSwitch<string>;
}

const faultSchema = z.enum(['delay', 'refuse', 'drop', 'hang']).optional();

/** What the preview's panel calls. */
export function addControlRoutes(
  api: Api,
  {services, processor, faults}: Controlled,
): void {
  api.put(
    '/dev/faults',
    {schema: {body: z.object({api: faultSchema, processor: faultSchema})}},
    async ({body}) => {
      faults.set(() => body.api);
      processor.faults.set(() => body.processor);
      return body;
    },
  );

  api.post(
    '/dev/settlements',
    {schema: {body: referenceQuerySchema}},
    ({body}) => settleAtBank(services, body.reference),
  );
}
