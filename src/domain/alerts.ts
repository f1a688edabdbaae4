import type { TFunction } from 'i18next';
import sortBy from 'lodash/sortBy';
import type { Settings } from '../types/entities';
import type { AlertRequest } from '../types/services';
import type { PersistedState } from '../types/state';
import { addDays, toDateKey, toTimestamp } from '../utils/dates';
import { getDay } from './dayRecords';
import { formatSessionName } from './session';
import { listLookaheadDates } from './sessionGeneration';

/** iOS keeps 64 pending notifications. One is reserved for the free-time alert. */
const MAX_START_ALERT_COUNT = 63;

export type AlertSwitch = 'notifyAll' | 'notifyStart' | 'notifyFree';

type AlertState = Pick<PersistedState, 'study' | 'settings'>;

/** Turning on any switch leaves the master switch and at least one kind of alert on. */
export function setAlertSwitch(settings: Settings, name: AlertSwitch, isOn: boolean): Settings {
  const updated = { ...settings, [name]: isOn };
  if (!isOn) return updated;
  return { ...updated, notifyAll: true, notifyStart: updated.notifyStart || !updated.notifyFree };
}

function planStartAlerts(t: TFunction, state: AlertState, now: number): AlertRequest[] {
  const dates = listLookaheadDates(toDateKey(now));
  const alerts: AlertRequest[] = [];
  for (const session of dates.flatMap((date) => getDay(state.study, date).sessions)) {
    if (session.status !== 'pending' || session.startTime === null) continue;
    const fireAt = toTimestamp(session.date, session.startTime);
    if (fireAt <= now) continue;
    alerts.push({
      kind: 'start',
      fireAt,
      sessionId: session.id,
      style: state.settings.style,
      title: formatSessionName(session),
      body: t('alerts.startBody', { minutes: session.targetMin }),
    });
  }
  return sortBy(alerts, (alert) => alert.fireAt).slice(0, MAX_START_ALERT_COUNT);
}

function planFreeAlert(t: TFunction, { freeTime, style }: Settings, now: number): AlertRequest {
  const today = toDateKey(now);
  const todayFireAt = toTimestamp(today, freeTime);
  return {
    kind: 'free',
    fireAt: todayFireAt > now ? todayFireAt : toTimestamp(addDays(today, 1), freeTime),
    sessionId: null,
    style,
    title: t('alerts.freeTitle'),
    body: t('alerts.freeBody'),
  };
}

/** Returns every alert that should be scheduled at `now`. */
export function planAlerts(t: TFunction, state: AlertState, now: number): AlertRequest[] {
  const { notifyAll, notifyStart, notifyFree } = state.settings;
  if (!notifyAll) return [];
  return [
    ...(notifyStart ? planStartAlerts(t, state, now) : []),
    ...(notifyFree ? [planFreeAlert(t, state.settings, now)] : []),
  ];
}
