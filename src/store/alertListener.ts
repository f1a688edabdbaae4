import type { Dispatch, Middleware, MiddlewareAPI } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { planAlerts } from '../domain/alerts';
import { i18n } from '../i18n';
import type { ScheduledAlert } from '../types/entities';
import type { AlertRequest, AlertScheduler } from '../types/services';
import { createSerialRunner } from '../utils/createSerialRunner';
import type { RootState } from './rootReducer';
import { permissionChecked, permissionRequestSettled } from './runtimeSlice';
import { alertsScheduled } from './scheduledAlertsSlice';
import { clockSynced } from './sharedActions';

/** The time that the system is given to deliver a due alert before it may be cancelled. */
const DELIVERY_GRACE_MS = 5000;

/** Without this wait, the reschedule at midnight would cancel a 00:00 alert before its delivery. */
async function waitForDueAlerts(alerts: ScheduledAlert[]): Promise<void> {
  const now = Date.now();
  if (alerts.some(({ fireAt }) => fireAt <= now && now < fireAt + DELIVERY_GRACE_MS)) {
    await new Promise((resolve) => setTimeout(resolve, DELIVERY_GRACE_MS));
  }
}

async function scheduleAlert(
  scheduler: AlertScheduler,
  request: AlertRequest,
): Promise<ScheduledAlert> {
  const { kind, sessionId, fireAt } = request;
  const osNotificationId = await scheduler.schedule(request);
  return { id: sessionId ?? kind, sessionId, kind, fireAt, osNotificationId };
}

async function replaceAlerts(
  scheduler: AlertScheduler,
  { dispatch, getState }: MiddlewareAPI<Dispatch, RootState>,
): Promise<void> {
  await waitForDueAlerts(getState().scheduledAlerts);
  await scheduler.cancelAll();
  const permission = await scheduler.getPermission();
  dispatch(permissionChecked(permission));

  const requests = permission === 'granted' ? planAlerts(i18n.t, getState(), Date.now()) : [];
  const results = await Promise.allSettled(
    requests.map((request) => scheduleAlert(scheduler, request)),
  );
  // A rejected request is omitted here and planned again by the next reschedule.
  const alerts = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  if (!isEqual(alerts, getState().scheduledAlerts)) dispatch(alertsScheduled(alerts));
}

/** Replaces all scheduled alerts after each edit, clock sync and permission request. */
export function createAlertListener(scheduler: AlertScheduler): Middleware<object, RootState> {
  return (api) => {
    const rescheduleAlerts = createSerialRunner(() =>
      replaceAlerts(scheduler, api).catch((error: unknown) => {
        console.warn('Alert reschedule failed; the next edit or foreground retries it.', error);
      }),
    );

    return (next) => (action) => {
      const previous = api.getState();
      const result = next(action);
      const { study, settings } = api.getState();
      const isEdit = study !== previous.study || settings !== previous.settings;
      if (isEdit || clockSynced.match(action) || permissionRequestSettled.match(action)) {
        void rescheduleAlerts();
      }
      return result;
    };
  };
}
