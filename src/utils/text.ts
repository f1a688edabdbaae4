const CONTROLS_AND_LINE_BREAKS = /[\u0000-\u001F\u007F-\u009F\u2028\u2029]+/g;

/** Returns `text` trimmed, in NFC, with one space for each run of control characters or line breaks. */
export function normalizeText(text: string): string {
  return text.replace(CONTROLS_AND_LINE_BREAKS, ' ').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinWithDot(parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
