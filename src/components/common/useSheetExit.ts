import { useState } from 'react';

export const SHEET_EXIT_MS = 180;

export interface SheetExit {
  isClosing: boolean;
  closeSheet: () => void;
  /** Closes the sheet, then runs `action`, such as navigation. */
  closeSheetThen: (action: () => void) => void;
}

/** Delays `onClose`, which unmounts the sheet, until its exit animation has ended. */
export function useSheetExit(onClose: () => void): SheetExit {
  const [isClosing, setIsClosing] = useState(false);

  function closeSheetThen(action?: () => void): void {
    if (isClosing) return;
    setIsClosing(true);
    setTimeout(() => {
      onClose();
      action?.();
    }, SHEET_EXIT_MS);
  }

  return { isClosing, closeSheet: () => closeSheetThen(), closeSheetThen };
}
