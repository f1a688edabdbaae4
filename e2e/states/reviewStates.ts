import type { ScreenState } from '../support/variants';
import {
  buildEmptyState,
  buildNewTimetable,
  buildTenSessionsPerDay,
  chainSteps,
  chooseOption,
  openDate,
  openTab,
  pressRow,
} from './builders';

const openMonthStamps = chainSteps(openTab('Stamps'), chooseOption('stamps.month'));
const expandMissedSession = chainSteps(openDate('2027-03-15'), pressRow('day-session-row', 1));
const openTrend = (count) =>
  chainSteps(openTab('MyPage'), chooseOption('units.days', { count }), (app) =>
    app.getButton(app.t('settings.title')).scrollIntoViewIfNeeded(),
  );

export const REVIEW_STATES: ScreenState[] = [
  { name: 'stamps-empty-day', buildState: buildEmptyState, navigate: openTab('Stamps') },
  { name: 'stamps-mixed', navigate: openTab('Stamps') },
  {
    name: 'stamps-more-than-five',
    buildState: buildTenSessionsPerDay,
    navigate: openTab('Stamps'),
  },
  { name: 'stamps-empty-month', buildState: buildEmptyState, navigate: openMonthStamps },
  { name: 'stamps-full-month', navigate: openMonthStamps },

  { name: 'calendar-empty', buildState: buildEmptyState, navigate: openTab('Calendar') },
  { name: 'calendar-full', navigate: openTab('Calendar') },
  {
    name: 'calendar-other-month-six-rows',
    navigate: chainSteps(openTab('Calendar'), 'calendar.previousMonth', 'calendar.previousMonth'),
  },
  {
    name: 'calendar-monday-first',
    buildState: (demo) => ({ ...demo, settings: { ...demo.settings, weekStart: 1 } }),
    navigate: openTab('Calendar'),
  },

  { name: 'day-empty', buildState: buildEmptyState, navigate: openDate('2027-03-12') },
  {
    name: 'day-past',
    navigate: chainSteps(openDate('2027-03-12'), pressRow('day-session-row', 3)),
  },
  { name: 'day-missed', navigate: expandMissedSession },
  { name: 'day-today', navigate: openDate('2027-03-24') },
  {
    name: 'day-future',
    navigate: chainSteps(openDate('2027-03-26'), pressRow('day-session-row', 0)),
  },
  { name: 'day-adding', navigate: chainSteps(openDate('2027-03-26'), 'day.addSession') },
  { name: 'day-editing', navigate: chainSteps(expandMissedSession, 'actions.edit') },
  {
    name: 'day-recording',
    navigate: chainSteps(expandMissedSession, 'day.record', chooseOption('emoticons.happy')),
  },
  {
    name: 'day-skipped',
    navigate: chainSteps(
      openDate('2027-03-27'),
      pressRow('day-session-row', 0),
      'day.skip',
      (app) => app.pressButton(app.t('day.skippedCount', { total: 1 })),
    ),
  },
  { name: 'day-projected', buildState: buildNewTimetable, navigate: openDate('2027-03-18') },
  { name: 'day-long-list', buildState: buildTenSessionsPerDay, navigate: openDate('2027-03-20') },

  { name: 'my-page-empty', buildState: buildEmptyState, navigate: openTab('MyPage') },
  { name: 'my-page-7-days', buildState: buildTenSessionsPerDay, navigate: openTab('MyPage') },
  { name: 'my-page-14-days', navigate: openTrend(14) },
  { name: 'my-page-28-days', navigate: openTrend(28) },
  {
    name: 'my-page-selected-bar',
    navigate: chainSteps(openTrend(14), (app) => app.page.getByTestId('trend-bar').nth(8).click()),
  },
];
