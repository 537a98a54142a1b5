import * as v from 'valibot';
import { photoSchema } from './photos';
import { createTextSchema } from './validation';

const INVITATION_CODE_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;
export const MIN_PASSWORD_LENGTH = 10;

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter your e-mail'),
  v.rfcEmail('Enter an e-mail like name@company.com'),
);

const passwordSchema = v.pipe(
  v.string(),
  v.maxLength(
    MAX_PASSWORD_LENGTH,
    `Use ${MAX_PASSWORD_LENGTH} characters or fewer`,
  ),
);

export const invitationFormSchema = v.object({
  email: emailSchema,
  code: v.pipe(
    v.string(),
    v.transform(code => code.replace(/[^a-z0-9]/gi, '')),
    v.length(
      INVITATION_CODE_LENGTH,
      `The code has ${INVITATION_CODE_LENGTH} letters and numbers`,
    ),
  ),
});

export const newPasswordFormSchema = v.object({
  password: v.pipe(
    passwordSchema,
    v.minLength(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    ),
  ),
});

export const signInFormSchema = v.object({
  email: emailSchema,
  password: v.pipe(passwordSchema, v.nonEmpty('Enter your password')),
});

// 7 to 15 digits with any usual separators, then an optional extension.
const PHONE_PATTERN =
  /^\(?\+?([\s()./\u2010-\u2015-]*\d){7,15}\)?([\s,]*(x|ext\.?|extension|#)\s*\d{1,6})?$/i;
// A number copied from a contacts app is wrapped in invisible direction marks.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const PHONE_MESSAGE = 'Enter a phone number like (555) 010-0142';

export const profileFormSchema = v.object({
  displayName: createTextSchema({
    minLength: 1,
    maxLength: 120,
    minLengthMessage: 'Enter your name',
  }),
  phone: v.pipe(
    v.string(),
    v.transform(text => text.replace(DIRECTION_MARKS, '').trim()),
    v.maxLength(40, PHONE_MESSAGE),
    v.check(phone => phone === '' || PHONE_PATTERN.test(phone), PHONE_MESSAGE),
  ),
  photo: v.nullable(photoSchema),
});
