import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatElapsedTime } from '../../i18n/formatters';
import type { Session } from '../../types/entities';
import { getWeekday } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';
import { useElapsedSec } from './useElapsedValue';

export function CompactTimer({ session, size }: { session: Session; size: number }): ReactElement {
  const elapsedSec = useElapsedSec(session);
  const fraction = elapsedSec / (session.targetMin * 60);
  return (
    <ProgressRing size={size} thickness={4} weekday={getWeekday(session.date)} fraction={fraction}>
      <AppText
        variant="captionBold"
        isNumeric
        allowFontScaling={false}
        style={elapsedSec >= 3600 && styles.withHours}
      >
        {formatElapsedTime(elapsedSec)}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({ withHours: { fontSize: 10 } });
