import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineNote } from '../../components/common/InlineNote';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { flushState } from '../../store/thunks';
import { spacing } from '../../theme/tokens';

export function WriteErrorNote(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector((state) => state.runtime.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <InlineNote
      message={t('recovery.writeFailed')}
      action={{ label: t('actions.retry'), onPress: () => void dispatch(flushState()) }}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
});
