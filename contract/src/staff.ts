import {z} from 'zod';
import {typedLine} from './fields';

export const centreSchema = z.object({
  id: typedLine(40).min(1),
  name: typedLine(120).min(1),
});
export type Centre = z.infer<typeof centreSchema>;

export const staffUserSchema = z.object({
  id: z.string(),
  username: typedLine(60).min(1).normalize().toLowerCase(),
  name: typedLine(120).min(1),
  centreId: centreSchema.shape.id,
  roles: z.array(z.string()),
});
export type StaffUser = z.infer<typeof staffUserSchema>;

export const credentialsSchema = z.object({
  username: staffUserSchema.shape.username,
  password: z.string().min(1).max(200).normalize(),
  centreId: centreSchema.shape.id,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const staffSessionSchema = z.object({
  token: z.string(),
  user: staffUserSchema,
  centre: centreSchema,
});
export type StaffSession = z.infer<typeof staffSessionSchema>;
