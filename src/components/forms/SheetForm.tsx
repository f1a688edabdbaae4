import { type PropsWithChildren, type ReactElement, type Ref, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';
import { useOpenFormRegistration } from '../../context/OpenFormsContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Footer } from '../common/Footer';
import { InlineNote } from '../common/InlineNote';
import { ScrollArea } from '../common/ScrollArea';
import type { DiscardGuard } from './useDiscardGuard';

interface SheetFormProps extends PropsWithChildren {
  guard: DiscardGuard;
  isDirty: boolean;
  onSubmit: () => void;
  scrollRef?: Ref<ScrollView>;
}

/** The scrolling fields of a form in a BottomSheet, above Cancel and Save. */
export function SheetForm({
  guard,
  isDirty,
  onSubmit,
  scrollRef,
  children,
}: SheetFormProps): ReactElement {
  const { t } = useTranslation();
  const { isConfirming, setIsDirty, requestDiscard, discardChanges, keepEditing } = guard;
  useOpenFormRegistration();
  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);

  return (
    <>
      <ScrollArea ref={scrollRef} contentContainerStyle={styles.fields}>
        {children}
      </ScrollArea>
      {isConfirming ? (
        <Footer>
          <InlineNote tone="info" message={t('form.discardTitle')} />
          <ButtonRow>
            <Button label={t('form.discardDismiss')} variant="inset" onPress={keepEditing} />
            <Button label={t('form.discardConfirm')} variant="danger" onPress={discardChanges} />
          </ButtonRow>
        </Footer>
      ) : (
        <Footer>
          <ButtonRow>
            <Button label={t('actions.cancel')} variant="secondary" onPress={requestDiscard} />
            <Button label={t('actions.save')} onPress={onSubmit} />
          </ButtonRow>
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
