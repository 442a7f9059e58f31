import { z } from 'zod';

import type { Coordinates } from '@/device/location';

export interface PositionValues {
  lat: string;
  lng: string;
}

const AXES = {
  lat: { example: '6.4433', hemispheres: 'NS', limit: 90 },
  lng: { example: '3.3745', hemispheres: 'EW', limit: 180 },
};

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** Groups: sign, degrees, minutes, seconds and hemisphere. */
const COORDINATE_PATTERN = new RegExp(
  String.raw`^([+\-−–])?${NUMBER}\s*(?:[°º]\s*(?:${NUMBER}\s*['′’]\s*(?:${NUMBER}\s*["″”]\s*)?)?)?([NSEW])?$`,
);
const SEPARATOR_PATTERN = /\s*[,;]\s*|\s+/g;

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Reads "-6.4433", "6,4433", "6.4433° S" or 6°26'35.9"S. Null if invalid for `axis`. */
function parseCoordinate(text: string, axis: keyof Coordinates): number | null {
  const { hemispheres, limit } = AXES[axis];
  const [, sign, degreeText, minuteText, secondText, hemisphere] =
    COORDINATE_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  const minutes = parseNumber(minuteText);
  const seconds = parseNumber(secondText);
  const degrees = parseNumber(degreeText) + minutes / 60 + seconds / 3600;
  if (
    degreeText === undefined ||
    degrees > limit ||
    Math.max(minutes, seconds) >= 60 ||
    (hemisphere && (sign || !hemispheres.includes(hemisphere)))
  ) {
    return null;
  }
  const isNegative = sign ? sign !== '+' : hemisphere === hemispheres[1];
  return isNegative ? -degrees : degrees;
}

export function parsePosition(values: PositionValues): Coordinates | null {
  const lat = parseCoordinate(values.lat, 'lat');
  const lng = parseCoordinate(values.lng, 'lng');
  return lat === null || lng === null ? null : { lat, lng };
}

/** Six decimal places are about 10 cm. */
export function getPositionValues({ lat, lng }: Coordinates): PositionValues {
  return {
    lat: String(Number(lat.toFixed(6))),
    lng: String(Number(lng.toFixed(6))),
  };
}

/** Splits a pair as map apps copy it, such as "(6.4433, 3.3745)". Null unless it has one reading. */
export function splitPosition(text: string): PositionValues | null {
  const pair = text.replace(/[()]/g, '').trim();
  // "6,4433" is one coordinate with a decimal comma.
  if (COORDINATE_PATTERN.test(pair.toUpperCase())) {
    return null;
  }
  const [position, otherPosition] = [
    ...pair.matchAll(SEPARATOR_PATTERN),
  ].flatMap(
    ({ 0: separator, index }) =>
      parsePosition({
        lat: pair.slice(0, index),
        lng: pair.slice(index + separator.length),
      }) ?? [],
  );
  return position && !otherPosition ? getPositionValues(position) : null;
}

function requireCoordinate(axis: keyof Coordinates): z.ZodType<number, string> {
  const { example, limit } = AXES[axis];
  return z
    .string()
    .transform((text) => parseCoordinate(text, axis))
    .pipe(
      z.number(
        `Enter a number from -${limit} to ${limit}, such as ${example}.`,
      ),
    );
}

export const positionShape = {
  lat: requireCoordinate('lat'),
  lng: requireCoordinate('lng'),
};
