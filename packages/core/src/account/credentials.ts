import * as z from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'invalidEmail')
  .pipe(z.email('invalidEmail'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'weakPassword')
  .max(256, 'tooLong');
