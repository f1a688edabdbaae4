import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Footer } from '../../components/common/Footer';
import { SheetHeader } from '../../components/common/SheetHeader';
import { useSheetExit } from '../../components/common/useSheetExit';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { AddSessionChoices } from '../../components/session/AddSessionChoices';
import type { DateKey } from '../../utils/dates';
import { AddSessionForm } from './AddSessionForm';

export type AddSessionStep = 'choice' | 'form';

interface AddSessionSheetProps {
  today: DateKey;
  initialStep: AddSessionStep;
  onAddTemplate: () => void;
  onClose: () => void;
}

export function AddSessionSheet({
  today,
  initialStep,
  onAddTemplate,
  onClose,
}: AddSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState(initialStep);
  const { isClosing, closeSheet, closeSheetThen } = useSheetExit(onClose);
  const guard = useDiscardGuard(closeSheet);
  const header =
    step === 'form' ? (
      <SheetHeader title={t('today.addOneOff')} />
    ) : (
      <SheetHeader title={t('today.addTitle')} subtitle={t('today.addBody')} />
    );
  return (
    <BottomSheet isClosing={isClosing} onDismiss={guard.requestDiscard} header={header}>
      {step === 'form' ? (
        <AddSessionForm date={today} guard={guard} onDone={closeSheet} />
      ) : (
        <Footer>
          <AddSessionChoices
            onAddTemplate={() => closeSheetThen(onAddTemplate)}
            onAddOneOff={() => setStep('form')}
          />
        </Footer>
      )}
    </BottomSheet>
  );
}
