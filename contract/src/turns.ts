import {z} from 'zod';
import {instant, typedLine, uuid} from './fields';
import {
  serviceTypes,
  TURN_NAME_MAX_LENGTH,
  turnMoveNames,
  turnStates,
} from './turnRules';

export const newTurnSchema = z.object({
  serviceType: z.enum(serviceTypes),
  name: typedLine(TURN_NAME_MAX_LENGTH).nullish(),
});
export type NewTurn = z.infer<typeof newTurnSchema>;

export const turnMoveParamsSchema = z.object({
  id: uuid,
  move: z.enum(turnMoveNames),
});

export const turnSchema = z.object({
  id: uuid,
  centreId: z.string(),
  number: z.int(),
  serviceType: z.enum(serviceTypes),
  name: z.string().nullable(),
  state: z.enum(turnStates),
  createdAt: instant,
  calledAt: instant.nullable(),
});
export type Turn = z.infer<typeof turnSchema>;
