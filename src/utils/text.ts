const LINE_BREAKS_AND_TABS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;

/** Returns `text` trimmed, in NFC, with each run of line breaks or tabs replaced by one space. */
export function normalizeText(text: string): string {
  return text.replace(LINE_BREAKS_AND_TABS, ' ').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinWithDot(parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
