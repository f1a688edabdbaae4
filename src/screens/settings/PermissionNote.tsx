import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineNote } from '../../components/common/InlineNote';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestAlertPermission } from '../../store/thunks';
import { spacing } from '../../theme/tokens';

export function PermissionNote(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.runtime.alertPermission);
  const isPermissionNeeded = useAppSelector(
    (state) => state.settings.notifyAll || state.runtime.wasPermissionRequestDenied,
  );
  if (!isPermissionNeeded || permission === null || permission === 'granted') return null;

  // A restore can turn alerts on before any request, when iOS lists no switch in its settings.
  const action =
    permission === 'undetermined'
      ? { label: t('settings.allow'), onPress: () => void dispatch(requestAlertPermission()) }
      : { label: t('settings.openSystemSettings'), onPress: () => void system.openSettings() };
  return (
    <InlineNote message={t('settings.permissionDenied')} action={action} style={styles.note} />
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
