import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { InlineNote } from '../../components/common/InlineNote';
import { Screen } from '../../components/common/Screen';
import { ScrollArea } from '../../components/common/ScrollArea';
import { ResetSheet } from '../../components/settings/ResetSheet';
import { useServices } from '../../context/ServicesContext';
import { type TaskOutcome, useExclusiveTask } from '../../hooks/useExclusiveTask';
import { exportStorage } from '../../store/persistence/recovery';
import { HUES } from '../../theme/colors';

interface RecoveryScreenProps {
  cause: 'unreadable' | 'newerVersion' | 'unexpected';
  /** Unmounts this screen if it succeeds. */
  onRetry: () => Promise<void> | void;
  onReset: () => Promise<void>;
}

/** Shown after a failed load or a render error. It works without the store and the navigator. */
export function RecoveryScreen({ cause, onRetry, onReset }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { isBusy, outcome, runTask } = useExclusiveTask();
  const [isResetOpen, setIsResetOpen] = useState(false);

  async function retryLaunch(): Promise<TaskOutcome> {
    await onRetry();
    return { tone: 'error', message: t('recovery.retryFailed') };
  }

  async function resetAndRetry(): Promise<void> {
    await onReset();
    await onRetry();
  }

  return (
    <Screen footer={outcome && <InlineNote {...outcome} />}>
      <ScrollArea>
        <EmptyState
          illustration={<IconTile icon="bandage" hue={HUES.orange} size={88} />}
          title={t(`recovery.${cause}.title`)}
          body={t(`recovery.${cause}.body`)}
        >
          <Button
            label={t('actions.retry')}
            icon="refresh"
            isDisabled={isBusy}
            onPress={() => runTask(retryLaunch, t('recovery.retryFailed'))}
          />
          <Button
            label={t('recovery.export')}
            icon="download-outline"
            variant="secondary"
            isDisabled={isBusy}
            onPress={() =>
              runTask(() => exportStorage(services, Date.now()), t('recovery.exportFailed'))
            }
          />
          <Button
            label={t('reset.action')}
            variant="plainDanger"
            isDisabled={isBusy}
            onPress={() => setIsResetOpen(true)}
          />
        </EmptyState>
      </ScrollArea>
      {isResetOpen && (
        <ResetSheet
          onReset={() => runTask(resetAndRetry, t('reset.failed'))}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </Screen>
  );
}
