import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { HeaderTextButton } from '../../components/common/ScreenHeader';
import { ScrollArea } from '../../components/common/ScrollArea';
import { ActiveField } from '../../components/forms/ActiveField';
import { LabelField, SubjectField, TargetField } from '../../components/forms/SessionFields';
import { StartTimeField } from '../../components/forms/StartTimeField';
import { WeekdaysField } from '../../components/forms/WeekdaysField';
import { useOpenFormRegistration } from '../../context/OpenFormsContext';
import { useSheetState } from '../../hooks/useSheetState';
import { useSubjectSuggestions } from '../../hooks/useSubjectSuggestions';
import { spacing } from '../../theme/tokens';
import type { StackScreenProps } from '../../types/navigation';
import { ScreenLayout } from '../common/ScreenLayout';
import { DeleteTemplateSheet } from './DeleteTemplateSheet';
import { useTemplateForm } from './useTemplateForm';

type SheetName = 'delete' | 'discard';

export function TemplateFormScreen({
  navigation,
  route,
}: StackScreenProps<'TemplateForm'>): ReactElement {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const isEditing = templateId !== undefined;
  const { form, saveValues } = useTemplateForm(route.params);
  const subjectNames = useSubjectSuggestions();
  const scrollRef = useRef<ScrollView>(null);
  const [sheetName, setSheetName] = useSheetState<SheetName>();
  const [isLeaving, setIsLeaving] = useState(false);
  useOpenFormRegistration();

  // Leaving takes one render, so that usePreventRemove is off when goBack() runs.
  usePreventRemove(form.formState.isDirty && !isLeaving, () => openSheet('discard'));
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  function leaveScreen(): void {
    setIsLeaving(true);
  }

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd();
  }

  /** An invalid text field scrolls into view by taking focus. The weekdays cannot take focus. */
  function showWeekdaysError(): void {
    Keyboard.dismiss();
    scrollToEnd();
  }

  function submitForm(): Promise<void> {
    return form.handleSubmit(
      (values) => (saveValues(values) ? leaveScreen() : showWeekdaysError()),
      (errors) => Object.keys(errors).every((name) => name === 'weekdays') && showWeekdaysError(),
    )();
  }

  return (
    <ScreenLayout
      title={t(isEditing ? 'schedule.editTitle' : 'schedule.newTitle')}
      onBack={() => navigation.goBack()}
      actions={
        isEditing && (
          <HeaderTextButton
            label={t('actions.delete')}
            variant="plainDanger"
            onPress={() => openSheet('delete')}
          />
        )
      }
      footer={<Button label={t('actions.save')} onPress={submitForm} />}
    >
      <ScrollArea ref={scrollRef} contentContainerStyle={styles.fields}>
        <FormProvider {...form}>
          {isEditing && <ActiveField />}
          <SubjectField subjectNames={subjectNames} />
          <LabelField />
          <TargetField />
          <WeekdaysField />
          <StartTimeField onPickerLayout={scrollToEnd} />
        </FormProvider>
      </ScrollArea>
      {sheetName === 'delete' && isEditing && (
        <DeleteTemplateSheet
          templateId={templateId}
          onDeleted={leaveScreen}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === 'discard' && (
        <ConfirmSheet
          title={t('form.discardTitle')}
          body={t('form.discardBody')}
          choices={[{ label: t('form.discardConfirm'), onPress: leaveScreen }]}
          cancelLabel={t('form.discardDismiss')}
          onClose={() => setSheetName(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
