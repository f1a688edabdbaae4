import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { isTimerActive } from '../../domain/timer';
import { formatElapsedTime } from '../../i18n/formatters';
import type { Session } from '../../types/entities';
import { getWeekday } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ProgressRing } from '../common/ProgressRing';
import { useElapsedSec } from './useElapsedValue';

const MIN_RING_SIZE = 200;
const MAX_RING_SIZE = 288;

function TimerBadge({ session, fraction }: { session: Session; fraction: number }): ReactElement {
  const { t } = useTranslation();
  const hue = getWeekday(session.date);
  if (session.status === 'pending') return <Badge hue={null} label={t('timer.ready')} />;
  if (!isTimerActive(session)) return <Badge hue={null} icon="pause" label={t('session.paused')} />;
  if (fraction >= 1) return <Badge hue={hue} icon="flag" label={t('timer.targetReached')} />;
  return <Badge hue={hue} label={t('session.running')} />;
}

/** The only part of the Timer screen that renders every second. */
export function TimerDisplay({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const elapsedSec = useElapsedSec(session);
  const size = clamp(Math.round(useWindowDimensions().height * 0.35), MIN_RING_SIZE, MAX_RING_SIZE);
  const fraction = elapsedSec / (session.targetMin * 60);
  const fontSize = size * (elapsedSec >= 3600 ? 0.17 : 0.21);
  return (
    <ProgressRing
      size={size}
      thickness={size / 16}
      weekday={getWeekday(session.date)}
      fraction={fraction}
    >
      <TimerBadge session={session} fraction={fraction} />
      <AppText
        role="timer"
        variant="display"
        isNumeric
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size * 0.27 }}
      >
        {formatElapsedTime(elapsedSec)}
      </AppText>
      <AppText variant="small" color="textSecondary" isCompact>
        {t('timer.target', { minutes: session.targetMin })}
      </AppText>
    </ProgressRing>
  );
}
