import uniqBy from 'lodash/uniqBy';
import type { Subject, Template } from '../types/entities';
import type { StudyState } from '../types/state';
import { listDays } from './dayRecords';

const MAX_SUGGESTION_COUNT = 16;

function toComparisonKey(name: string): string {
  return name.toLowerCase();
}

export function getSubjectName(subjects: Subject[], template: Template): string {
  const subject = subjects.find(({ id }) => id === template.subjectId);
  if (!subject) {
    throw new Error(`Unknown subject: subjectId=${template.subjectId}, templateId=${template.id}`);
  }
  return subject.name;
}

/** Returns the subjects without `name`, unless a template or a one-off session still uses it. */
export function removeSubjectIfUnused(study: StudyState, name: string): Subject[] {
  const isUsed =
    study.templates.some((template) => getSubjectName(study.subjects, template) === name) ||
    listDays(study).some((day) =>
      day.sessions.some((session) => session.isOneOff && session.subjectName === name),
    );
  return isUsed ? study.subjects : study.subjects.filter((subject) => subject.name !== name);
}

/**
 * Returns the subject whose name matches `candidate` in any letter case, or adds `candidate`. On a
 * rename, `study` excludes the renamed entity and `replacedName` is removed first if it is unused,
 * so that a misspelling or a wrong letter case can be corrected.
 */
export function findOrAddSubject(
  study: StudyState,
  { candidate, replacedName }: { candidate: Subject; replacedName?: string },
): { subjects: Subject[]; subject: Subject } {
  const isRename = replacedName !== undefined && replacedName !== candidate.name;
  const subjects = isRename ? removeSubjectIfUnused(study, replacedName) : study.subjects;
  const key = toComparisonKey(candidate.name);
  const subject = subjects.find(({ name }) => toComparisonKey(name) === key);
  if (subject) return { subjects, subject };
  return { subjects: [...subjects, candidate], subject: candidate };
}

/** Returns the newest of the student's own subject names, followed by the unused `commonNames`. */
export function listSubjectSuggestions(subjects: Subject[], commonNames: string[]): string[] {
  const ownNames = subjects.slice(-MAX_SUGGESTION_COUNT).map((subject) => subject.name);
  return uniqBy([...ownNames, ...commonNames], toComparisonKey).slice(0, MAX_SUGGESTION_COUNT);
}
