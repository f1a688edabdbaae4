import { type ReactElement, useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Session } from '../../types/entities';
import type { SessionDetails } from '../../types/state';
import { InlineNote } from '../common/InlineNote';
import { LabelField, SubjectField, TargetField } from './SessionFields';
import { parseFormValues, toFormValues } from './sessionFormValues';
import { SheetForm } from './SheetForm';
import { StartTimeField } from './StartTimeField';
import type { DiscardGuard } from './useDiscardGuard';

interface SessionFormProps {
  /** Omitted for a new one-off session. */
  session?: Session;
  subjectNames: string[];
  guard: DiscardGuard;
  onSubmit: (details: SessionDetails) => void;
}

/** Adds or edits one date's session. A template's session offers only its label and target. */
export function SessionForm({
  session,
  subjectNames,
  guard,
  onSubmit,
}: SessionFormProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const form = useForm({ mode: 'onChange', defaultValues: toFormValues(session) });
  const isOneOff = session?.isOneOff ?? true;
  return (
    <FormProvider {...form}>
      <SheetForm
        guard={guard}
        isDirty={form.formState.isDirty}
        onSubmit={form.handleSubmit((values) => onSubmit(parseFormValues(values)))}
        scrollRef={scrollRef}
      >
        {isOneOff && <SubjectField subjectNames={subjectNames} />}
        <LabelField />
        <TargetField />
        {isOneOff ? (
          <StartTimeField onPickerLayout={() => scrollRef.current?.scrollToEnd()} />
        ) : (
          <InlineNote tone="info" message={t('day.editNote')} />
        )}
      </SheetForm>
    </FormProvider>
  );
}
