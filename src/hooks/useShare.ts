import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../context/ServicesContext';
import { formatDayShareText, formatSessionShareText } from '../domain/shareText';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';
import { flushState } from '../store/thunks';
import type { Session } from '../types/entities';
import type { DateKey } from '../utils/dates';

/** Double taps are detected by time, because on iOS the share promise may never settle. */
const DOUBLE_TAP_WINDOW_MS = 1000;

interface ShareControls {
  shareSession: (session: Session) => void;
  shareDay: (date: DateKey, sessions: Session[]) => void;
  /** Set after a rejection, until the next attempt. */
  shareError: string | null;
}

export function useShare(): ShareControls {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const lastSharedAt = useRef(-Infinity);
  const [hasFailed, setHasFailed] = useState(false);

  function shareText(message: string): void {
    const now = performance.now();
    if (now - lastSharedAt.current < DOUBLE_TAP_WINDOW_MS) return;
    lastSharedAt.current = now;
    setHasFailed(false);
    // The system may kill the app while the messenger is in the foreground.
    void dispatch(flushState());
    shareSheet.shareText(message).catch(() => {
      lastSharedAt.current = -Infinity;
      setHasFailed(true);
    });
  }

  const shareSession = useLatestCallback((session: Session) =>
    shareText(formatSessionShareText(t, session, today)),
  );

  return {
    shareSession,
    shareDay: (date, sessions) => shareText(formatDayShareText(t, { date, sessions }, today)),
    shareError: hasFailed ? t('sharing.failed') : null,
  };
}
