import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/common/Footer';
import { InlineNote } from '../../components/common/InlineNote';
import { MAX_SESSIONS_PER_DAY } from '../../constants/limits';
import { findSession, getDay, isDayFull } from '../../domain/dayRecords';
import { formatDate } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { SessionKey } from '../../types/state';

interface DayLimitGuardProps {
  /** The session that the form in `children` saves. */
  sessionKey: SessionKey;
  onBack: () => void;
  children: ReactElement;
}

/** Shows the limit in place of a form that would add a session to a full date. */
export function DayLimitGuard({ sessionKey, onBack, children }: DayLimitGuardProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const isRefused = useAppSelector(
    ({ study }) => isDayFull(getDay(study, sessionKey.date)) && !findSession(study, sessionKey),
  );
  if (!isRefused) return children;

  const day = formatDate(t, sessionKey.date, { format: 'medium', today });
  return (
    <Footer>
      <InlineNote message={t('errors.dayFull', { day, max: MAX_SESSIONS_PER_DAY })} />
      <Button label={t('actions.back')} variant="inset" onPress={onBack} />
    </Footer>
  );
}
