import type { ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import { ConfirmPanel, type ConfirmPanelProps } from './ConfirmPanel';
import { useSheetExit } from './useSheetExit';

interface ConfirmSheetProps extends Omit<ConfirmPanelProps, 'onCancel'> {
  onClose: () => void;
}

/** A sheet with one question. The chosen action runs after the sheet has closed. */
export function ConfirmSheet({ choices, onClose, ...panelProps }: ConfirmSheetProps): ReactElement {
  const { isClosing, closeSheet, closeSheetThen } = useSheetExit(onClose);
  return (
    <BottomSheet isClosing={isClosing} onDismiss={closeSheet}>
      <ConfirmPanel
        {...panelProps}
        choices={choices.map((choice) => ({
          ...choice,
          onPress: () => closeSheetThen(choice.onPress),
        }))}
        onCancel={closeSheet}
      />
    </BottomSheet>
  );
}
