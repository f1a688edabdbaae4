import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_RUN_SEC } from '../../constants/limits';
import { isTimerActive } from '../../domain/timer';
import type { Session } from '../../types/entities';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { InlineNote } from '../common/InlineNote';
import { useElapsedValue } from './useElapsedValue';

interface TimerControlsProps {
  session: Session;
  onStart: () => void;
  onPause: () => void;
  onFinish: () => void;
}

export function TimerControls({
  session,
  onStart,
  onPause,
  onFinish,
}: TimerControlsProps): ReactElement {
  const { t } = useTranslation();
  const isAtZero = useElapsedValue(session, (elapsedSec) => elapsedSec === 0);
  const isCapped = useElapsedValue(session, (elapsedSec) => elapsedSec === MAX_RUN_SEC);

  if (session.status === 'pending') {
    return <Button label={t('timer.start')} icon="play" onPress={onStart} />;
  }
  const finishButton = (
    <Button label={t('timer.finish')} icon="checkmark" isDisabled={isAtZero} onPress={onFinish} />
  );
  if (isCapped) {
    return (
      <>
        <InlineNote tone="info" message={t('timer.capped')} />
        {finishButton}
      </>
    );
  }
  // Pause takes the position of Start. It is disabled at 0 s, so a double tap does not pause.
  return (
    <ButtonRow>
      {isTimerActive(session) ? (
        <Button
          label={t('timer.pause')}
          icon="pause"
          variant="secondary"
          isDisabled={isAtZero}
          onPress={onPause}
        />
      ) : (
        <Button label={t('timer.resume')} icon="play" variant="secondary" onPress={onStart} />
      )}
      {finishButton}
    </ButtonRow>
  );
}
