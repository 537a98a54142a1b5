import * as v from 'valibot';
import { createTextSchema, emailSchema, nameSchema } from '../schemas.js';
import { userSchema } from '../users/schemas.js';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const verifyInvitationSchema = v.object({
  email: emailSchema,
  code: createTextSchema(1, 64),
});

export const redeemInvitationSchema = v.object({
  ...verifyInvitationSchema.entries,
  password: v.pipe(
    v.string(),
    v.minLength(MIN_PASSWORD_LENGTH),
    v.maxLength(MAX_PASSWORD_LENGTH),
  ),
});

export const loginSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.maxLength(MAX_PASSWORD_LENGTH)),
});

export const refreshSchema = v.object({
  refreshToken: createTextSchema(1, 128),
});

export const sessionSchema = nameSchema(
  'Session',
  v.object({
    accessToken: v.string(),
    refreshToken: v.string(),
    user: userSchema,
  }),
);
