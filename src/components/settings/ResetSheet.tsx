import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../common/BottomSheet';
import { ConfirmPanel } from '../common/ConfirmPanel';
import { useSheetExit } from '../common/useSheetExit';

/** Both questions have their button in one position, so a double tap must not answer both. */
const SECOND_CONFIRMATION_DELAY_MS = 700;

interface ResetSheetProps {
  onReset: () => void;
  onClose: () => void;
}

/** Asks twice before `onReset`. */
export function ResetSheet({ onReset, onClose }: ResetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isClosing, closeSheet, closeSheetThen } = useSheetExit(onClose);
  const [step, setStep] = useState<'first' | 'secondDisabled' | 'second'>('first');

  function showSecondQuestion(): void {
    setStep('secondDisabled');
    setTimeout(() => setStep('second'), SECOND_CONFIRMATION_DELAY_MS);
  }

  return (
    <BottomSheet isClosing={isClosing} onDismiss={closeSheet}>
      {step === 'first' ? (
        <ConfirmPanel
          title={t('reset.firstTitle')}
          body={t('reset.firstBody')}
          choices={[{ label: t('actions.continue'), onPress: showSecondQuestion }]}
          onCancel={closeSheet}
        />
      ) : (
        <ConfirmPanel
          title={t('reset.secondTitle')}
          body={t('reset.secondBody')}
          choices={[
            {
              label: t('reset.confirm'),
              isDisabled: step === 'secondDisabled',
              onPress: () => closeSheetThen(onReset),
            },
          ]}
          onCancel={closeSheet}
        />
      )}
    </BottomSheet>
  );
}
