import { OVERRIDABLE_FIELDS, type Session } from '../types/entities';
import type {
  DetailsEdit,
  SessionDetails,
  SessionEdit,
  SessionKey,
  StudyState,
} from '../types/state';
import type { DateKey } from '../utils/dates';
import { addOverride, removeOverride } from './dayOverrides';
import {
  appendSession,
  findSession,
  getDay,
  isDayFull,
  omitSession,
  sortSessions,
  updateDay,
  updateSession,
} from './dayRecords';
import { completeSession, createSession } from './session';
import { findOrAddSubject, removeSubjectIfUnused } from './subjects';

/** Applies `details` to `session`, and rescores it if it is done. */
function applyDetails(session: Session, details: Partial<SessionDetails>): Session {
  const edited = { ...session, ...details };
  return edited.status === 'done' ? completeSession(edited, edited) : edited;
}

export function addOneOffSession(study: StudyState, edit: DetailsEdit): StudyState {
  const { id, date, details, subjectId, now } = edit;
  if (isDayFull(getDay(study, date)) || findSession(study, edit)) return study;

  const { subjects, subject } = findOrAddSubject(study, {
    candidate: { id: subjectId, name: details.subjectName, createdAt: now },
  });
  const session = createSession({
    id,
    date,
    templateId: null,
    ...details,
    subjectName: subject.name,
    sortIndex: 0,
    updatedAt: now,
  });
  return updateDay({ ...study, subjects }, date, (day) => appendSession(day, session));
}

function editOneOffSession(study: StudyState, session: Session, edit: DetailsEdit): StudyState {
  const { subjects, subject } = findOrAddSubject(omitSession(study, session), {
    candidate: { id: edit.subjectId, name: edit.details.subjectName, createdAt: edit.now },
    replacedName: session.subjectName,
  });
  return updateSession({ ...study, subjects }, edit, () =>
    applyDetails(session, { ...edit.details, subjectName: subject.name }),
  );
}

function editTemplateSession(study: StudyState, session: Session, edit: DetailsEdit): StudyState {
  const { label, targetMin } = edit.details;
  const edited = updateSession(study, edit, () => applyDetails(session, { label, targetMin }));
  const editedFields = OVERRIDABLE_FIELDS.filter((field) => edit.details[field] !== session[field]);
  return updateDay(edited, session.date, (day) =>
    editedFields.reduce((result, field) => addOverride(result, session, field), day),
  );
}

/** Edits every detail of a one-off session, or only the label and target of a template's session. */
export function editSession(study: StudyState, edit: DetailsEdit): StudyState {
  const session = findSession(study, edit);
  if (!session) return study;
  return session.isOneOff
    ? editOneOffSession(study, session, edit)
    : editTemplateSession(study, session, edit);
}

export function deleteOneOffSession(study: StudyState, key: SessionKey): StudyState {
  const session = findSession(study, key);
  if (!session?.isOneOff) return study;
  const remaining = omitSession(study, key);
  return { ...remaining, subjects: removeSubjectIfUnused(remaining, session.subjectName) };
}

export function skipSession(study: StudyState, edit: SessionEdit): StudyState {
  const session = findSession(study, edit);
  if (session?.status !== 'pending' || session.isOneOff) return study;
  const skipped = updateSession(study, edit, () => ({ ...session, status: 'skipped' }));
  return updateDay(skipped, edit.date, (day) => addOverride(day, session, 'skip'));
}

export function unskipSession(study: StudyState, edit: SessionEdit): StudyState {
  const session = findSession(study, edit);
  if (session?.status !== 'skipped') return study;
  const restored = updateSession(study, edit, () => ({ ...session, status: 'pending' }));
  return updateDay(restored, edit.date, (day) => removeOverride(day, session, 'skip'));
}

export function reorderSessions(
  study: StudyState,
  { date, orderedIds }: { date: DateKey; orderedIds: string[] },
): StudyState {
  return updateDay(study, date, (day) =>
    day.sessions.reduce(
      (result, session) => addOverride(result, session, 'order'),
      sortSessions(day, orderedIds),
    ),
  );
}
