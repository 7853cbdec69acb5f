import type { Coordinates } from '../records/garden';
import { RANGES } from '../records/limits';
import { parseDecimalInput } from '../units/decimalInput';

export type Axis = keyof Coordinates;
export type CoordinateErrorCode = 'empty' | 'notACoordinate' | 'wrongAxis' | 'outOfRange';
export type CoordinateResult = { value: number } | { errorCode: CoordinateErrorCode };

interface Angle {
  degrees: number;
  /** Known when the text has a compass letter. */
  axis: Axis | null;
}

const COMPASS_LETTERS: Record<string, { axis: Axis; sign: number }> = {
  N: { axis: 'lat', sign: 1 },
  S: { axis: 'lat', sign: -1 },
  E: { axis: 'lon', sign: 1 },
  W: { axis: 'lon', sign: -1 },
};

const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;
/** Room for a map link. */
const MAX_PAIR_LENGTH = 500;

const LEADING_OR_TRAILING_LETTER = /^[NSEW]|[NSEW]$/;
/** Degrees, then optional minutes and seconds. */
const ANGLE =
  /^([^\s°º˚]+)\s*(?:[°º˚]\s*(?:(\d[\d.,]*)\s*(?:['′’]\s*(?:(\d[\d.,]*)\s*(?:["″”]|''|′′|’’)?)?)?)?)?$/;
const LINK_COORDINATES = /(?:@|geo:|[?&](?:q|ll|query|coordinate)=)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i;
const LABELS_AND_BRACKETS = /\b(?:latitude|longitude|lat|long?|lng)\b\s*[:=]?|[()[\]]/gi;
const PAIR_SEPARATOR = /\s*[,;/]\s*|\s+/g;

function parseNumber(text: string): number {
  const result = parseDecimalInput(text, { isGroupingPossible: false });
  return 'value' in result ? result.value : NaN;
}

function parseAngle(text: string): Angle | null {
  const upperCaseText = text.trim().toUpperCase();
  const letter = LEADING_OR_TRAILING_LETTER.exec(upperCaseText)?.[0];
  const parts = ANGLE.exec(upperCaseText.replace(LEADING_OR_TRAILING_LETTER, '').trim());
  if (!parts) {
    return null;
  }
  const [degrees, minutes, seconds] = [parts[1], parts[2] ?? '0', parts[3] ?? '0'].map(parseNumber);
  const magnitude = Math.abs(degrees) + (minutes + seconds / SECONDS_PER_MINUTE) / MINUTES_PER_DEGREE;
  if (Number.isNaN(magnitude) || minutes >= MINUTES_PER_DEGREE || seconds >= SECONDS_PER_MINUTE) {
    return null;
  }

  // In "-0° 7′" the degrees are -0, which carries the sign.
  const hasMinus = degrees < 0 || Object.is(degrees, -0);
  const compass = letter ? COMPASS_LETTERS[letter] : null;
  if (hasMinus && compass?.sign === 1) {
    return null;
  }
  const isNegative = magnitude > 0 && (hasMinus || compass?.sign === -1);
  return { degrees: isNegative ? -magnitude : magnitude, axis: compass?.axis ?? null };
}

/** Accepts decimal degrees or degrees, minutes and seconds, with a sign or a compass letter. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  if (text.trim() === '') {
    return { errorCode: 'empty' };
  }
  const angle = parseAngle(text);
  if (!angle) {
    return { errorCode: 'notACoordinate' };
  }
  if (angle.axis !== null && angle.axis !== axis) {
    return { errorCode: 'wrongAxis' };
  }
  const { min, max } = RANGES[axis];
  return angle.degrees < min || angle.degrees > max ? { errorCode: 'outOfRange' } : { value: angle.degrees };
}

/** Returns the two halves of a pasted pair or map link, or null unless `text` divides in exactly one way. */
export function splitCoordinatePair(text: string): Record<Axis, string> | null {
  if (text.length > MAX_PAIR_LENGTH) {
    return null;
  }
  const link = LINK_COORDINATES.exec(text);
  if (link) {
    return { lat: link[1], lon: link[2] };
  }
  const pairText = text.replace(LABELS_AND_BRACKETS, '').trim();
  // "51,5" is one number with a decimal comma.
  if (parseAngle(pairText)) {
    return null;
  }
  const pairs = [...pairText.matchAll(PAIR_SEPARATOR)].flatMap(({ 0: separator, index = 0 }) => {
    const first = pairText.slice(0, index);
    const second = pairText.slice(index + separator.length);
    const firstAngle = parseAngle(first);
    if (!firstAngle || !parseAngle(second)) {
      return [];
    }
    return firstAngle.axis === 'lon' ? { lat: second, lon: first } : { lat: first, lon: second };
  });
  return pairs.length === 1 ? pairs[0] : null;
}

export function parseCoordinatePair(text: string): Coordinates | null {
  const pair = splitCoordinatePair(text);
  const lat = parseCoordinate(pair?.lat ?? '', 'lat');
  const lon = parseCoordinate(pair?.lon ?? '', 'lon');
  return 'value' in lat && 'value' in lon ? { lat: lat.value, lon: lon.value } : null;
}
