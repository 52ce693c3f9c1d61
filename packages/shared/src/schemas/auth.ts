import { z } from 'zod';
import { parsePhone, parseSignInCode } from '../input/phone.ts';
import { parseName } from '../input/text.ts';
import { createParsedStringSchema, idSchema, roleSchema, timestampSchema } from './common.ts';

export const userSchema = z
  .object({
    id: idSchema,
    role: roleSchema.nullable().describe('Null until the user has chosen a role'),
    phone: z.string(),
    name: z.string().describe('Empty until the user has chosen a role'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const requestCodeRequestSchema = z.object({ phone: createParsedStringSchema(parsePhone) });
export type RequestCodeRequest = z.infer<typeof requestCodeRequestSchema>;

export const requestCodeResponseSchema = z.object({ retryAfterSeconds: z.int() });
export type RequestCodeResponse = z.infer<typeof requestCodeResponseSchema>;

export const verifyCodeRequestSchema = requestCodeRequestSchema.extend({
  code: createParsedStringSchema(parseSignInCode),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const verifyCodeResponseSchema = z.object({ token: z.string(), user: userSchema });
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;

export const updateUserRequestSchema = z.object({ name: createParsedStringSchema(parseName) });
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

export const setRoleRequestSchema = updateUserRequestSchema.extend({ role: roleSchema });
export type SetRoleRequest = z.infer<typeof setRoleRequestSchema>;
