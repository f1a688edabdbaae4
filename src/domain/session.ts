import type { DoneSession, Session } from '../types/entities';
import type { SessionDetails, SessionKey, SessionResult } from '../types/state';
import { computeSessionScore } from './score';

const PENDING_FIELDS = {
  status: 'pending',
  startedAt: null,
  pausedAt: null,
  pausedMs: 0,
  actualSec: 0,
  emoticon: null,
  rated: false,
  score: null,
} as const;

type SessionFields = SessionKey &
  SessionDetails &
  Pick<Session, 'templateId' | 'sortIndex' | 'updatedAt'>;

export function createSession(fields: SessionFields): Session {
  return { ...fields, ...PENDING_FIELDS, isOneOff: fields.templateId === null };
}

export function getSessionKey({ date, id }: SessionKey): SessionKey {
  return { date, id };
}

export function hasRecordedTime(session: Session): boolean {
  return session.status === 'running' || session.status === 'done';
}

/** Returns `session` as pending, without its run or result. */
export function resetSession(session: Session): Session {
  return { ...session, ...PENDING_FIELDS };
}

/** Returns `session` as done and scored with `result`, which replaces any run or earlier result. */
export function completeSession(session: Session, result: SessionResult): DoneSession {
  const { actualSec, emoticon } = result;
  return {
    ...session,
    status: 'done',
    pausedAt: null,
    actualSec,
    emoticon,
    rated: emoticon !== null,
    score: computeSessionScore({ actualSec, emoticon, targetMin: session.targetMin }),
  };
}

export function formatSessionName(session: Pick<Session, 'subjectName' | 'label'>): string {
  return session.label === '' ? session.subjectName : `${session.subjectName} (${session.label})`;
}
