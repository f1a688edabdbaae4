import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORDED_MINUTES_RANGE } from '../../constants/limits';
import { completeSession } from '../../domain/session';
import { parseMinutes, validateMinutes } from '../../domain/validation';
import type { DoneSession, Emoticon, Session } from '../../types/entities';
import type { MinutesInputProps } from '../forms/MinutesInput';

interface ResultForm {
  /** `session` as it would be saved. While the minutes are invalid, it holds `initialSec`. */
  draft: DoneSession;
  isDirty: boolean;
  minutesInput: MinutesInputProps;
  setEmoticon: (emoticon: Emoticon) => void;
}

/** Holds the minutes and emoticon of a result. Unedited minutes keep `initialSec` to the second. */
export function useResultForm(session: Session, initialSec: number): ResultForm {
  const { t } = useTranslation();
  const initialMinutes = Math.floor(initialSec / 60);
  const [minutesText, setMinutesText] = useState(String(initialMinutes));
  const [emoticon, setEmoticon] = useState<Emoticon | null>(session.emoticon);

  const minutes = parseMinutes(minutesText);
  const isEdited = minutes !== initialMinutes;
  const error = isEdited ? validateMinutes(t, minutesText, RECORDED_MINUTES_RANGE) : undefined;
  const actualSec = isEdited && error === undefined ? minutes * 60 : initialSec;
  return {
    draft: completeSession(session, { actualSec, emoticon }),
    isDirty: isEdited || emoticon !== session.emoticon,
    minutesInput: {
      label: t('result.minutes'),
      range: RECORDED_MINUTES_RANGE,
      value: minutesText,
      onChange: setMinutesText,
      error,
    },
    setEmoticon,
  };
}
