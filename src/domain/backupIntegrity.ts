import countBy from 'lodash/countBy';
import { MAX_SESSIONS_PER_DAY } from '../constants/limits';
import type { Backup, BackupError } from '../types/backup';
import type { Session } from '../types/entities';
import { toDateKey, WEEKDAYS } from '../utils/dates';
import { computeSessionScore } from './score';
import { getTemplateSessionId, listWeekdayTemplates } from './sessionGeneration';
import { isTimerActive } from './timer';

const COLLECTION_NAMES = ['subjects', 'templates', 'sessions', 'dayOverrides'] as const;

function findDuplicateError(backup: Backup): BackupError | null {
  for (const name of COLLECTION_NAMES) {
    const seenIds = new Set<string>();
    for (const { id } of backup[name]) {
      if (seenIds.has(id)) return { code: 'duplicate', path: `${name}.${seenIds.size}.id` };
      seenIds.add(id);
    }
  }
  return null;
}

function findLimitError({ sessions, templates }: Backup): BackupError | null {
  const counts = [
    ...Object.values(countBy(sessions, (session) => session.date)),
    ...WEEKDAYS.map((weekday) => listWeekdayTemplates(templates, weekday).length),
  ];
  return counts.some((count) => count > MAX_SESSIONS_PER_DAY) ? { code: 'tooManySessions' } : null;
}

function findInconsistentField(session: Session): keyof Session | null {
  const { id, date, templateId } = session;
  if (session.isOneOff !== (templateId === null)) return 'isOneOff';
  // With unique ids, this also rules out two sessions of one template on one date.
  if (templateId !== null && id !== getTemplateSessionId(date, templateId)) return 'templateId';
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

  const sessionIds = new Set(sessions.map((session) => session.id));
  const orphanIndex = dayOverrides.findIndex(
    ({ date, templateId }) => !sessionIds.has(getTemplateSessionId(date, templateId)),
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
