import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** NFKC converts the full-width characters of a Chinese keyboard to ASCII. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .pipe(z.email().max(MAX_EMAIL_LENGTH));
