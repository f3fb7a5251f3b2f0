import * as z from 'zod';

const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'invalidEmail')
  .pipe(z.email('invalidEmail'));

export const currentPasswordSchema = z.string().min(1, 'required');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'weakPassword')
  .max(256, 'tooLong');
