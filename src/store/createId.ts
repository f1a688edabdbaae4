import { nanoid } from '@reduxjs/toolkit';

/** Ids are short because each session and override repeats them in storage. */
export function createId(): string {
  return nanoid(10);
}
