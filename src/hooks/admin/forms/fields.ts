import { z } from 'zod';

import type { Coordinates } from '@/device/location';

export const MAX_NAME_LENGTH = 120;
export const MAX_STATE_LENGTH = 80;
export const MAX_PHONE_LENGTH = 32;

export interface PositionValues {
  lat: string;
  lng: string;
}

const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?$/;

export function requireText(message: string): z.ZodString {
  return z.string().trim().min(1, message);
}

function requireCoordinate(
  limit: number,
  example: string,
): z.ZodType<number, string> {
  const message = `Enter a number from -${limit} to ${limit}, such as ${example}.`;
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, message)
    .transform((text) => Number(text.replace(',', '.')))
    .refine((value) => Math.abs(value) <= limit, message);
}

export const positionShape = {
  lat: requireCoordinate(90, '6.4433'),
  lng: requireCoordinate(180, '3.3745'),
};

/** Six decimal places are about 10 cm. */
export function getPositionValues({ lat, lng }: Coordinates): PositionValues {
  return {
    lat: String(Number(lat.toFixed(6))),
    lng: String(Number(lng.toFixed(6))),
  };
}

/** Splits "6.4433, 3.3745", which is how map apps copy a position. */
export function splitPosition(text: string): PositionValues | null {
  const [, lat, lng] = /^\s*(-?\d+\.\d+),\s*(-?\d+\.\d+)\s*$/.exec(text) ?? [];
  return lat && lng ? { lat, lng } : null;
}
