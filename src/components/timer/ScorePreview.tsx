import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeSessionScore, EMOJI_BY_EMOTICON } from '../../domain/score';
import { radius, spacing } from '../../theme/tokens';
import { type Emoticon, EMOTICONS, type Session } from '../../types/entities';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { describeScore } from '../session/sessionLabels';
import { useElapsedValue } from './useElapsedValue';

function ScorePill({ session, emoticon }: { session: Session; emoticon: Emoticon }): ReactElement {
  const { t } = useTranslation();
  const { status, targetMin } = session;
  const score = useElapsedValue(session, (elapsedSec) => {
    const actualSec = status === 'pending' ? targetMin * 60 : elapsedSec;
    return computeSessionScore({ actualSec, targetMin, emoticon });
  });
  return (
    <Card
      accessible
      role="img"
      aria-label={`${t(`emoticons.${emoticon}`)}, ${describeScore(t, score)}`}
      style={styles.pill}
    >
      <AppText variant="bodyBold" isCompact isNumeric>
        {`${EMOJI_BY_EMOTICON[emoticon]} ${score}`}
      </AppText>
    </Card>
  );
}

/** The score of each emoticon: at the target before the start, and at the elapsed time after it. */
export function ScorePreview({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.preview}>
      <AppText variant="small" color="textSecondary" isCentered>
        {t(session.status === 'pending' ? 'timer.targetScorePreview' : 'timer.scorePreview')}
      </AppText>
      <View style={styles.pills}>
        {EMOTICONS.map((emoticon) => (
          <ScorePill key={emoticon} session={session} emoticon={emoticon} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'stretch', gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, justifyContent: 'center' },
  pill: { borderRadius: radius.pill, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
