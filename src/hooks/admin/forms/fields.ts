import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_STATE_LENGTH = 80;
export const MAX_PHONE_LENGTH = 32;

export function requireText(message: string): z.ZodString {
  return z.string().trim().min(1, message);
}
