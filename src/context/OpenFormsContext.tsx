import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';

const HasOpenFormContext = createContext(false);
const SetFormCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts mounted forms, so that a reload or an alert tap can wait instead of discarding input. */
export function OpenFormsProvider({ children }: PropsWithChildren): ReactElement {
  const [formCount, setFormCount] = useState(0);
  return (
    <SetFormCountContext value={setFormCount}>
      <HasOpenFormContext value={formCount > 0}>{children}</HasOpenFormContext>
    </SetFormCountContext>
  );
}

export function useOpenFormRegistration(): void {
  const setFormCount = useContext(SetFormCountContext);
  useEffect(() => {
    setFormCount?.((count) => count + 1);
    return () => setFormCount?.((count) => count - 1);
  }, [setFormCount]);
}

export function useHasOpenForm(): boolean {
  return useContext(HasOpenFormContext);
}
