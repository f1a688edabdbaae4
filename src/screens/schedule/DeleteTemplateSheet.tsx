import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmChoice } from '../../components/common/ConfirmPanel';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { listUpcomingSessions } from '../../domain/schedule';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { templateDeleted } from '../../store/studySlice';

interface DeleteTemplateSheetProps {
  templateId: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteTemplateSheet({
  templateId,
  onDeleted,
  onClose,
}: DeleteTemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const upcomingCount = useAppSelector(
    (state) => listUpcomingSessions(state.study, templateId, selectToday(state)).length,
  );

  function deleteTemplate(options: { keepsUpcoming: boolean }): void {
    dispatch(templateDeleted({ templateId, ...options }));
    onDeleted();
  }

  const deleteAllChoice: ConfirmChoice = {
    label: t(upcomingCount > 0 ? 'schedule.deleteAll' : 'actions.delete'),
    onPress: () => deleteTemplate({ keepsUpcoming: false }),
  };
  const keepUpcomingChoice: ConfirmChoice = {
    label: t('schedule.deleteAndKeep', { count: upcomingCount }),
    variant: 'secondary',
    onPress: () => deleteTemplate({ keepsUpcoming: true }),
  };
  return (
    <ConfirmSheet
      title={t('schedule.deleteTitle')}
      body={t('schedule.deleteBody')}
      choices={upcomingCount > 0 ? [deleteAllChoice, keepUpcomingChoice] : [deleteAllChoice]}
      onClose={onClose}
    />
  );
}
