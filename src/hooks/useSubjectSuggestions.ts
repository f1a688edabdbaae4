import { useTranslation } from 'react-i18next';
import { listSubjectSuggestions } from '../domain/subjects';
import { useAppSelector } from '../store/hooks';

export function useSubjectSuggestions(): string[] {
  const { t } = useTranslation();
  const subjects = useAppSelector((state) => state.study.subjects);
  return listSubjectSuggestions(subjects, t('form.commonSubjects').split(','));
}
