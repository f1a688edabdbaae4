import type { ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import { ConfirmPanel, type ConfirmPanelProps } from './ConfirmPanel';
import { useSheetExit } from './useSheetExit';

interface ConfirmSheetProps extends Omit<ConfirmPanelProps, 'onCancel'> {
  onClose: () => void;
}

/** A sheet with one question. The chosen action runs after the sheet has closed. */
export function ConfirmSheet({ choices, onClose, ...panelProps }: ConfirmSheetProps): ReactElement {
  const { isClosing, close, closeThen } = useSheetExit(onClose);
  return (
    <BottomSheet isClosing={isClosing} onDismiss={close}>
      <ConfirmPanel
        {...panelProps}
        choices={choices.map((choice) => ({ ...choice, onPress: () => closeThen(choice.onPress) }))}
        onCancel={close}
      />
    </BottomSheet>
  );
}
