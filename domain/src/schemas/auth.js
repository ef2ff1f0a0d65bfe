import { object } from 'yup';
import { normalizeIdentifier } from '../identifiers.js';
import { enumField, stringField, textField } from './fields.js';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const emailField = textField(254, text => text.trim().toLowerCase())
  .email({ code: 'email_invalid' })
  .required();

const passwordField = textField(MAX_PASSWORD_LENGTH, text =>
  text.normalize('NFKC'),
).required();

export const signInSchema = object({
  email: emailField,
  password: passwordField,
});

export const codeRequestSchema = object({
  email: emailField,
  via: enumField(['email', 'sms']).default('email'),
});

export const newPasswordSchema = object({
  email: emailField,
  code: stringField(text => normalizeIdentifier(text).replace(/[\s-]/g, ''))
    .matches(/^\d{8}$/, { message: { code: 'code_malformed' } })
    .required(),
  password: passwordField.min(MIN_PASSWORD_LENGTH),
});

export const refreshTokenSchema = object({
  refreshToken: textField(500).required(),
});
