import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { describeSession } from '../session/sessionLabels';
import { SessionStamp } from './SessionStamp';

const COLUMN_COUNT = 5;
const MAX_STAMP_SIZE = 60;
/** The screen gutter and the grid padding, on both sides. */
const HORIZONTAL_INSETS = 2 * (spacing.lg + spacing.sm);

interface StampGridProps {
  title: string;
  badge: ReactElement | null;
  sessions: Session[];
  today: DateKey;
  onPressSession: (session: Session) => void;
}

export function StampGrid({
  title,
  badge,
  sessions,
  today,
  onPressSession,
}: StampGridProps): ReactElement {
  const { t } = useTranslation();
  const columnWidth = (useWindowDimensions().width - HORIZONTAL_INSETS) / COLUMN_COUNT;
  const stampSize = Math.min(MAX_STAMP_SIZE, Math.floor(columnWidth) - spacing.xs);
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {badge}
      </View>
      <View style={styles.grid}>
        {sessions.map((session) => (
          <Touchable
            key={session.id}
            aria-label={describeSession(t, session, { today, includesDate: true })}
            onPress={() => onPressSession(session)}
            style={styles.cell}
          >
            <SessionStamp session={session} size={stampSize} />
            <AppText variant="captionBold" color="textSecondary" isCompact numberOfLines={1}>
              {session.subjectName}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.sm,
    rowGap: spacing.md,
  },
  cell: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs / 2,
    // With exactly 20%, Yoga's rounding wraps the fifth cell at some pixel densities.
    width: `${99.95 / COLUMN_COUNT}%`,
  },
});
