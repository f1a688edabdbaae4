import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  parseFormValues,
  type TemplateFormValues,
  toFormValues,
} from '../../components/forms/sessionFormValues';
import { MAX_SESSIONS_PER_DAY } from '../../constants/limits';
import { findFullDate, findFullWeekday, findTemplate } from '../../domain/schedule';
import { getSessionDetails } from '../../domain/sessionGeneration';
import { formatDate, formatWeekday } from '../../i18n/formatters';
import { createId } from '../../store/createId';
import { useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectToday } from '../../store/selectors';
import { templateSaved } from '../../store/studySlice';
import type { StackRoutes } from '../../types/navigation';
import type { StudyState, TemplateDetails } from '../../types/state';

type RouteParams = StackRoutes['TemplateForm'];

function buildDefaultValues(study: StudyState, params: RouteParams): TemplateFormValues {
  const template = params.templateId && findTemplate(study, params.templateId);
  if (!template) return { ...toFormValues(), weekdays: [params.weekday], active: true };
  const { weekdays, active } = template;
  return { ...toFormValues(getSessionDetails(study.subjects, template)), weekdays, active };
}

/** Returns the name of a weekday or date on which `details` would exceed MAX_SESSIONS_PER_DAY. */
function findFullDayName(t: TFunction, state: RootState, details: TemplateDetails): string | null {
  const weekday = findFullWeekday(state.study, details);
  if (weekday !== undefined) return formatWeekday(t, weekday, 'long');
  const today = selectToday(state);
  const date = findFullDate(state.study, details, today);
  return date === undefined ? null : formatDate(t, date, { format: 'medium', today });
}

/** `saveValues` returns false, with an error on the weekdays field, if a day would be over its limit. */
export function useTemplateForm(params: RouteParams): {
  form: UseFormReturn<TemplateFormValues>;
  saveValues: (values: TemplateFormValues) => boolean;
} {
  const { t } = useTranslation();
  const store = useAppStore();
  // One id per form, so that a double tap on Save creates one template.
  const [id] = useState(() => params.templateId ?? createId());
  const form = useForm({
    mode: 'onChange',
    defaultValues: buildDefaultValues(store.getState().study, params),
  });

  function saveValues(values: TemplateFormValues): boolean {
    const details = {
      id,
      ...parseFormValues(values),
      weekdays: values.weekdays,
      active: values.active,
    };
    const day = findFullDayName(t, store.getState(), details);
    if (day !== null) {
      form.setError('weekdays', {
        message: t('errors.dayFull', { day, max: MAX_SESSIONS_PER_DAY }),
      });
      return false;
    }
    store.dispatch(templateSaved(details));
    return true;
  }

  return { form, saveValues };
}
