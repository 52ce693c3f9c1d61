import { z } from 'zod';

export const supportContactSchema = z.object({ phone: z.string().nullable() }).meta({ id: 'SupportContact' });
export type SupportContact = z.infer<typeof supportContactSchema>;
