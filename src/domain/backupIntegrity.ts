import countBy from 'lodash/countBy';
import { MAX_SESSIONS_PER_DAY } from '../constants/limits';
import type { Backup, BackupError } from '../types/backup';
import type { Session } from '../types/entities';
import { toDateKey, WEEKDAYS } from '../utils/dates';
import { computeSessionScore } from './score';
import { listWeekdayTemplates } from './sessionGeneration';
import { isTimerActive } from './timer';

const COLLECTION_NAMES = ['subjects', 'templates', 'sessions', 'dayOverrides'] as const;

/** Returns the index of the first key that repeats an earlier one, or -1. Null keys are ignored. */
function findDuplicateIndex(keys: (string | null)[]): number {
  const seenKeys = new Set<string | null>();
  return keys.findIndex((key) => {
    const isDuplicate = key !== null && seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

function getOccurrenceKey(entity: Pick<Session, 'date' | 'templateId'>): string | null {
  return entity.templateId === null ? null : `${entity.date}:${entity.templateId}`;
}

function findDuplicateError(backup: Backup): BackupError | null {
  for (const name of COLLECTION_NAMES) {
    const index = findDuplicateIndex(backup[name].map((entity) => entity.id));
    if (index !== -1) return { code: 'duplicate', path: `${name}.${index}.id` };
  }
  const index = findDuplicateIndex(backup.sessions.map(getOccurrenceKey));
  return index === -1 ? null : { code: 'duplicate', path: `sessions.${index}.templateId` };
}

function findLimitError({ sessions, templates }: Backup): BackupError | null {
  const counts = [
    ...Object.values(countBy(sessions, (session) => session.date)),
    ...WEEKDAYS.map((weekday) => listWeekdayTemplates(templates, weekday).length),
  ];
  return counts.some((count) => count > MAX_SESSIONS_PER_DAY) ? { code: 'tooManySessions' } : null;
}

function findInconsistentField(session: Session): keyof Session | null {
  if (session.isOneOff !== (session.templateId === null)) return 'isOneOff';
  if (session.rated !== (session.emoticon !== null)) return 'rated';
  if (session.status === 'done' && session.score !== computeSessionScore(session)) return 'score';
  return null;
}

function findInconsistentPath(backup: Backup): string | null {
  const { subjects, templates, sessions, dayOverrides, generatedThrough } = backup;
  for (const [index, template] of templates.entries()) {
    if (!subjects.some(({ id }) => id === template.subjectId))
      return `templates.${index}.subjectId`;
    // An earlier value would generate missed sessions from before the template existed.
    if ((generatedThrough ?? '') < toDateKey(template.updatedAt)) return 'generatedThrough';
  }
  for (const [index, session] of sessions.entries()) {
    const field = findInconsistentField(session);
    if (field !== null) return `sessions.${index}.${field}`;
  }
  const [, secondActiveRun] = sessions.filter(isTimerActive);
  if (secondActiveRun) return `sessions.${sessions.indexOf(secondActiveRun)}.pausedAt`;

  const occurrenceKeys = new Set(sessions.map(getOccurrenceKey));
  const orphanIndex = dayOverrides.findIndex(
    (override) => !occurrenceKeys.has(getOccurrenceKey(override)),
  );
  return orphanIndex === -1 ? null : `dayOverrides.${orphanIndex}`;
}

/** Checks the rules that span several fields or entities, which the schema cannot express. */
export function findIntegrityError(backup: Backup): BackupError | null {
  const error = findDuplicateError(backup) ?? findLimitError(backup);
  if (error) return error;
  const path = findInconsistentPath(backup);
  return path === null ? null : { code: 'invalidValue', path };
}
