import type { TFunction } from 'i18next';
import { type IntegerRange, MAX_LABEL_LENGTH, MAX_SUBJECT_LENGTH } from '../constants/limits';
import { countCodePoints, normalizeText } from '../utils/text';

/** A message for the student, or undefined if the input is valid. */
type ValidationError = string | undefined;

/** Any character other than white space, zero-width characters and the Hangul fillers. */
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060\u115F\u1160\u3164\uFFA0]/;

/** Parses ASCII or full-width digits with optional surrounding spaces. Returns NaN otherwise. */
export function parseMinutes(text: string): number {
  const digits = text.trim();
  return /^[0-9０-９]+$/.test(digits) ? Number(digits.normalize('NFKC')) : NaN;
}

export function validateMinutes(t: TFunction, text: string, range: IntegerRange): ValidationError {
  const minutes = parseMinutes(text);
  if (minutes >= range.min && minutes <= range.max) return undefined;
  return t('errors.minutesRange', { min: range.min, max: range.max });
}

function validateLength(t: TFunction, text: string, max: number): ValidationError {
  const length = countCodePoints(normalizeText(text));
  return length > max ? t('errors.tooLong', { max, length }) : undefined;
}

export function validateSubject(t: TFunction, text: string): ValidationError {
  if (!VISIBLE_CHARACTER.test(normalizeText(text))) return t('errors.subjectRequired');
  return validateLength(t, text, MAX_SUBJECT_LENGTH);
}

export function validateLabel(t: TFunction, text: string): ValidationError {
  return validateLength(t, text, MAX_LABEL_LENGTH);
}
