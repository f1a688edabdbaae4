import { serializeBackup } from '../../src/domain/backup';
import { NOW } from '../support/AppDriver';
import type { ScreenState } from '../support/variants';
import {
  buildEmptyState,
  chainSteps,
  dragSecondRow,
  fillField,
  openTab,
  pressRow,
} from './builders';

const editTemplate = chainSteps(openTab('Schedule'), pressRow('template-row', 0));
const openSettings = (app) => app.openSettings();
const pressSwitch = (key) => (app) => app.page.getByRole('switch', { name: app.t(key) }).click();

/** A browser has no on-screen keyboard, so the viewport is shortened by the height of one. */
async function simulateKeyboard({ page, t }) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - 290 });
  await page.getByRole('textbox', { name: t('form.target') }).focus();
}

export const SETUP_STATES: ScreenState[] = [
  { name: 'schedule-empty', buildState: buildEmptyState, navigate: openTab('Schedule') },
  { name: 'schedule-list', navigate: openTab('Schedule') },
  {
    name: 'schedule-inactive',
    navigate: chainSteps(editTemplate, pressSwitch('form.active'), 'actions.save'),
  },
  {
    name: 'schedule-dragging',
    navigate: chainSteps(openTab('Schedule'), dragSecondRow('template-row')),
  },

  {
    name: 'template-new',
    buildState: buildEmptyState,
    navigate: chainSteps('today.addToSchedule'),
  },
  { name: 'template-editing', navigate: editTemplate },
  {
    name: 'template-errors',
    buildState: buildEmptyState,
    navigate: chainSteps(
      'today.addToSchedule',
      fillField('form.label', 'Chapter 1 '.repeat(4)),
      fillField('form.target', '500'),
      (app) => app.page.getByRole('checkbox', { checked: true }).click(),
      'actions.save',
    ),
  },
  {
    name: 'template-time-picker',
    navigate: chainSteps(editTemplate, (app) =>
      app.pressButton(`${app.t('form.startTime')}, 18:00`),
    ),
  },
  { name: 'template-delete', navigate: chainSteps(editTemplate, 'actions.delete') },
  {
    name: 'template-discard',
    navigate: chainSteps(editTemplate, fillField('form.target', '25'), 'actions.back'),
  },
  { name: 'template-keyboard', navigate: chainSteps(editTemplate, simulateKeyboard) },

  { name: 'settings-alerts-off', navigate: openSettings },
  {
    name: 'settings-alerts-on',
    navigate: chainSteps(
      openSettings,
      pressSwitch('settings.notifyAll'),
      pressSwitch('settings.notifyFree'),
    ),
  },
  {
    name: 'settings-permission',
    query: '?permission=denied',
    navigate: chainSteps(openSettings, pressSwitch('settings.notifyStart')),
  },
  {
    name: 'settings-export-error',
    query: '?share=error',
    navigate: chainSteps(openSettings, 'backup.export'),
  },
  {
    name: 'settings-restore',
    navigate: chainSteps(
      openSettings,
      (app, demo) => app.pickBackup(serializeBackup(demo, NOW)),
      (app) => app.getButton(app.t('backup.confirm')).waitFor(),
    ),
  },
  {
    name: 'settings-restore-error',
    navigate: chainSteps(
      openSettings,
      (app, demo) => app.pickBackup(serializeBackup(demo, NOW).slice(0, 900)),
      (app) => app.page.getByRole('alert').waitFor(),
    ),
  },
  { name: 'settings-reset-first', navigate: chainSteps(openSettings, 'reset.action') },
  {
    name: 'settings-reset-second',
    navigate: chainSteps(openSettings, 'reset.action', 'actions.continue', (app) =>
      app.getButton(app.t('reset.confirm')).click({ trial: true }),
    ),
  },
];
