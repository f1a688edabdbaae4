import sumBy from 'lodash/sumBy';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ScrollArea } from '../../components/common/ScrollArea';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SortableList } from '../../components/common/SortableList';
import type { RenderSortableItem } from '../../components/common/SortableRow';
import { TemplateRow } from '../../components/schedule/TemplateRow';
import { WeekdayStrip } from '../../components/schedule/WeekdayStrip';
import { listWeekdayTemplates } from '../../domain/sessionGeneration';
import { getSubjectName } from '../../domain/subjects';
import { formatDuration, formatWeekday } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { templatesReordered } from '../../store/studySlice';
import type { Template } from '../../types/entities';
import type { TabScreenProps } from '../../types/navigation';
import { getWeekday, type Weekday } from '../../utils/dates';
import { joinWithDot } from '../../utils/text';
import { ScreenLayout } from '../common/ScreenLayout';

export function ScheduleScreen({ navigation }: TabScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const subjects = useAppSelector((state) => state.study.subjects);
  const allTemplates = useAppSelector((state) => state.study.templates);
  const [selectedWeekday, setSelectedWeekday] = useState<Weekday | null>(null);
  const weekday = selectedWeekday ?? getWeekday(today);
  const weekdayName = formatWeekday(t, weekday, 'long');
  const templates = listWeekdayTemplates(allTemplates, weekday);
  const activeTemplates = templates.filter((template) => template.active);
  const totals = joinWithDot([
    t('units.sessions', { count: activeTemplates.length }),
    formatDuration(t, 60 * sumBy(activeTemplates, (template) => template.targetMin)),
  ]);

  const renderTemplate = useCallback<RenderSortableItem<Template>>(
    (template, sortHandle) => (
      <TemplateRow
        template={template}
        subjectName={getSubjectName(subjects, template)}
        weekday={weekday}
        sortHandle={sortHandle}
        onPress={() => navigation.navigate('TemplateForm', { templateId: template.id, weekday })}
      />
    ),
    [navigation, subjects, weekday],
  );

  function addTemplate(): void {
    navigation.navigate('TemplateForm', { weekday });
  }

  return (
    <ScreenLayout
      hasTabBar
      title={t('tabs.Schedule')}
      subtitle={t('schedule.subtitle')}
      actions={<Button label={t('actions.add')} icon="add" size="pill" onPress={addTemplate} />}
    >
      <WeekdayStrip
        templates={allTemplates.filter((template) => template.active)}
        value={weekday}
        onChange={setSelectedWeekday}
      />
      {templates.length === 0 ? (
        <ScrollArea>
          <EmptyState
            illustration={<IconTile icon="repeat" hue={weekday} size={88} />}
            title={t('schedule.emptyTitle', { weekday: weekdayName })}
            body={t('schedule.emptyBody')}
          >
            <Button label={t('schedule.addWeekly')} icon="add" onPress={addTemplate} />
          </EmptyState>
        </ScrollArea>
      ) : (
        <SortableList
          key={weekday}
          items={templates}
          onReorder={(orderedIds) => dispatch(templatesReordered({ weekday, orderedIds }))}
          header={<SectionHeader title={weekdayName} detail={totals} />}
          renderItem={renderTemplate}
        />
      )}
    </ScreenLayout>
  );
}
