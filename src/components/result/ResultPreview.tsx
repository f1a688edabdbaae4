import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { DoneSession } from '../../types/entities';
import { describeScore } from '../session/sessionLabels';
import { SessionStamp } from '../stamps/SessionStamp';
import { PendingStamp } from '../stamps/Stamp';
import { StampEntrance } from '../stamps/StampEntrance';
import { ScoreBreakdown } from './ScoreBreakdown';

const STAMP_SIZE = 108;

/** The stamp and score of `draft`. The stamp animates in each time an emoticon is chosen. */
export function ResultPreview({ draft }: { draft: DoneSession }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.preview}>
      <View
        accessible
        role="img"
        testID="stamp-preview"
        aria-label={describeScore(t, draft.rated ? draft.score : null)}
      >
        {draft.rated ? (
          <StampEntrance key={draft.emoticon}>
            <SessionStamp session={draft} size={STAMP_SIZE} />
          </StampEntrance>
        ) : (
          <PendingStamp size={STAMP_SIZE} icon="help" />
        )}
      </View>
      <View style={styles.breakdown}>
        <ScoreBreakdown session={draft} isRatingPending={!draft.rated} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  breakdown: { flex: 1 },
});
