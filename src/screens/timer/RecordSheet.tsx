import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/common/BottomSheet';
import { useSheetExit } from '../../components/common/useSheetExit';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import type { Session } from '../../types/entities';
import { RecordSessionForm, RecordSessionHeader } from '../common/RecordSessionForm';

interface RecordSheetProps {
  session: Session;
  onClose: () => void;
}

export function RecordSheet({ session, onClose }: RecordSheetProps): ReactElement {
  const { isClosing, closeSheet } = useSheetExit(onClose);
  const guard = useDiscardGuard(closeSheet);
  return (
    <BottomSheet
      isClosing={isClosing}
      onDismiss={guard.requestDiscard}
      header={<RecordSessionHeader session={session} />}
    >
      <RecordSessionForm session={session} guard={guard} onDone={closeSheet} />
    </BottomSheet>
  );
}
