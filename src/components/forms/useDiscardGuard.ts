import { useState } from 'react';

/** Connects a sheet, which receives dismiss gestures, to the SheetForm inside it. */
export interface DiscardGuard {
  isConfirming: boolean;
  setIsDirty: (isDirty: boolean) => void;
  /** Discards at once if the form is unchanged, and otherwise asks first. */
  requestDiscard: () => void;
  discardChanges: () => void;
  keepEditing: () => void;
}

export function useDiscardGuard(onDiscard: () => void): DiscardGuard {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges(): void {
    setIsConfirming(false);
    onDiscard();
  }

  return {
    isConfirming,
    setIsDirty,
    requestDiscard: () => (isDirty ? setIsConfirming(true) : discardChanges()),
    discardChanges,
    keepEditing: () => setIsConfirming(false),
  };
}
