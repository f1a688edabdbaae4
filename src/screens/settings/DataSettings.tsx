import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ResetSheet } from '../../components/settings/ResetSheet';
import { RestoreSheet } from '../../components/settings/RestoreSheet';
import { LinkRow, SettingsGroup } from '../../components/settings/SettingsRow';
import { MAX_BACKUP_MB } from '../../constants/limits';
import type { ExclusiveTask, TaskOutcome } from '../../hooks/useExclusiveTask';
import { useSheetState } from '../../hooks/useSheetState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { exportBackup, pickBackup, resetAllData, restoreBackup } from '../../store/thunks';
import { HUES } from '../../theme/colors';
import type { Backup } from '../../types/backup';

type Sheet = { name: 'reset' } | { name: 'restore'; backup: Backup };

export function DataSettings({ isBusy, runTask }: Omit<ExclusiveTask, 'outcome'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [sheet, setSheet] = useSheetState<Sheet>();

  async function chooseFile(): Promise<TaskOutcome | void> {
    const result = await dispatch(pickBackup());
    if (result === null) return;
    if (!result.error) return setSheet({ name: 'restore', backup: result.backup });
    const { code, path = '' } = result.error;
    const cause = t(`backup.errors.${code}`, { path, max: MAX_BACKUP_MB });
    return { tone: 'error', message: `${cause} ${t('backup.unchanged')}` };
  }

  async function restoreFile(backup: Backup): Promise<TaskOutcome | void> {
    // A failed write shows the write-failure note instead.
    const isStored = await dispatch(restoreBackup(backup));
    if (isStored) return { tone: 'success', message: t('backup.restored') };
  }

  async function resetData(): Promise<TaskOutcome> {
    await dispatch(resetAllData());
    return { tone: 'success', message: t('reset.done') };
  }

  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <SettingsGroup>
        <LinkRow
          icon="download"
          hue={HUES.green}
          label={t('backup.export')}
          isDisabled={isBusy}
          onPress={() => runTask(() => dispatch(exportBackup()), t('backup.exportFailed'))}
        />
        <LinkRow
          icon="folder-open"
          hue={HUES.blue}
          label={t('backup.restore')}
          isDisabled={isBusy}
          onPress={() => runTask(chooseFile, t('backup.readFailed'))}
        />
        <LinkRow
          icon="trash"
          hue={HUES.red}
          label={t('reset.action')}
          isDestructive
          isDisabled={isBusy}
          onPress={() => setSheet({ name: 'reset' })}
        />
      </SettingsGroup>
      {sheet?.name === 'restore' && (
        <RestoreSheet
          backup={sheet.backup}
          today={today}
          onRestore={() => runTask(() => restoreFile(sheet.backup), t('backup.readFailed'))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'reset' && (
        <ResetSheet
          onReset={() => runTask(resetData, t('reset.failed'))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
