import { act, screen } from '@testing-library/react-native';
import { alertSwitchChanged } from '../../src/store/settingsSlice';
import { toTimestamp } from '../../src/utils/dates';
import { getTemplateSessionKey, TODAY, TOMORROW } from '../support/builders';
import { createFakeServices } from '../support/createFakeServices';
import {
  advanceMinutes,
  advanceTimers,
  emitAppState,
  flushTimers,
  renderApp,
} from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import {
  chooseOption,
  getButton,
  openDate,
  openSettings,
  pickTime,
  pressButton,
  runMathSession,
  saveRating,
  toggleSwitch,
} from '../support/userActions';

const MATH_SESSION_ID = getTemplateSessionKey(TODAY).id;

function renderWithAlertsOn(services = createFakeServices()) {
  services.alertScheduler.permission = 'granted';
  const driver = new StateDriver().saveTemplate({ startTime: '19:00' });
  driver.dispatch(alertSwitchChanged({ name: 'notifyAll', isOn: true }));
  return renderApp({ driver, services, time: '17:30' });
}

test('a fresh install does not ask for permission', async () => {
  const { alertScheduler } = await renderApp();
  await openSettings();
  expect(alertScheduler.permission).toBe('undetermined');
});

test('a start alert fires at the start time', async () => {
  const { alertScheduler } = await renderWithAlertsOn();
  expect(alertScheduler.fireDueAlerts(toTimestamp(TODAY, '19:00'))).toMatchObject([
    { title: 'Math (Lecture 1)' },
  ]);
});

test('a 00:00 alert survives the reschedule at midnight', async () => {
  const driver = new StateDriver().addSession({ date: TOMORROW, startTime: '00:00' });
  const { alertScheduler } = await renderApp({ driver, time: '23:59' });
  await openSettings();
  await toggleSwitch('All alerts');
  await advanceMinutes(1);
  await advanceTimers(1000);
  expect(alertScheduler.fireDueAlerts(Date.now())).toHaveLength(1);
});

test('a 19:00 session completed at 18:00 fires no alert', async () => {
  const { alertScheduler } = await renderWithAlertsOn();
  await runMathSession(30);
  await saveRating('Okay');
  expect(alertScheduler.fireDueAlerts(toTimestamp(TODAY, '19:00'))).toEqual([]);
});

test('the free-time alert follows its time and style', async () => {
  const services = await renderApp();
  await openSettings();
  await toggleSwitch('Free time');
  await pressButton('Free time starts at 22:00');
  await pickTime(services, '00:00');
  await chooseOption('Vibrate');
  expect(services.alertScheduler.alerts).toMatchObject([
    { kind: 'free', style: 'vibrate', fireAt: toTimestamp(TOMORROW, '00:00') },
  ]);
});

test('a foreground after two weeks schedules the coming week', async () => {
  const { alertScheduler } = await renderWithAlertsOn();
  jest.setSystemTime(toTimestamp('2027-04-08', '09:00'));
  await emitAppState('active');
  expect(alertScheduler.alerts.map((alert) => alert.sessionId)).toEqual([
    '2027-04-12:math',
    '2027-04-14:math',
  ]);
});

test('a revoked permission offers the system settings at the next foreground', async () => {
  const { alertScheduler, system } = await renderWithAlertsOn();
  await openSettings();
  alertScheduler.permission = 'denied';
  await emitAppState('active');
  await pressButton('Open settings');
  expect(system.openSettings).toHaveBeenCalledTimes(1);
});

describe('tapping a start alert', () => {
  async function tapAlert({ alertScheduler }, sessionId = MATH_SESSION_ID) {
    await act(async () => alertScheduler.tapAlert(sessionId));
    await flushTimers();
  }

  test('opens the Timer from a cold start', async () => {
    const services = createFakeServices();
    services.alertScheduler.tapAlert(MATH_SESSION_ID);
    await renderWithAlertsOn(services);
    expect(screen.getByRole('timer')).toHaveTextContent('00:00');
  });

  test('replaces an open Day sheet with the Timer', async () => {
    const services = await renderWithAlertsOn();
    await openDate(TOMORROW);
    await tapAlert(services);
    expect(getButton('Start')).toBeOnTheScreen();
  });

  test('opens the Timer once an open form is saved', async () => {
    const services = await renderWithAlertsOn();
    await pressButton('Add');
    await pressButton('Add for today only');
    await tapAlert(services);
    await chooseOption('Science');
    await pressButton('Save');
    expect(getButton('Start')).toBeOnTheScreen();
  });

  test('opens Today if its session no longer exists', async () => {
    const services = await renderWithAlertsOn();
    await openSettings();
    await tapAlert(services, 'deleted');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('a time-zone change', () => {
  async function changeTimeZone({ system }) {
    system.getTimeZone.mockReturnValue('Europe/London');
    await emitAppState('active');
  }

  test('reloads the app at the next foreground', async () => {
    const services = await renderWithAlertsOn();
    await emitAppState('active');
    await changeTimeZone(services);
    expect(services.system.reloadApp).toHaveBeenCalledTimes(1);
  });

  test('reloads only after an open form closes', async () => {
    const services = await renderApp();
    await pressButton('Add for today only');
    await changeTimeZone(services);
    expect(services.system.reloadApp).not.toHaveBeenCalled();
    await pressButton('Cancel');
    expect(services.system.reloadApp).toHaveBeenCalledTimes(1);
  });

  test('does not reload while a change is unsaved', async () => {
    const services = await renderWithAlertsOn();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await pressButton('Start Math (Lecture 1)');
    await changeTimeZone(services);
    expect(services.system.reloadApp).not.toHaveBeenCalled();
  });
});
