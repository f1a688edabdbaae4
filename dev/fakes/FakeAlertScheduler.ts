import type { AlertPermission, AlertRequest, AlertScheduler } from '../../src/types/services';

const DAY_MS = 24 * 60 * 60 * 1000;

type FakeAlert = AlertRequest & { osNotificationId: string };
type TapListener = (sessionId: string | null) => void;

export class FakeAlertScheduler implements AlertScheduler {
  alerts: FakeAlert[] = [];
  permission: AlertPermission = 'undetermined';
  /** The result of the next permission prompt. */
  promptResult: 'granted' | 'denied' = 'granted';
  private nextId = 1;
  private tapListener: TapListener | null = null;
  private undeliveredTaps: (string | null)[] = [];

  async getPermission(): Promise<AlertPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async schedule(request: AlertRequest): Promise<string> {
    const osNotificationId = `notification-${this.nextId++}`;
    this.alerts.push({ ...request, osNotificationId });
    return osNotificationId;
  }

  async cancel(osNotificationId: string): Promise<void> {
    this.alerts = this.alerts.filter((alert) => alert.osNotificationId !== osNotificationId);
  }

  async cancelAll(): Promise<void> {
    this.alerts = [];
  }

  subscribeToTaps(listener: TapListener): () => void {
    this.tapListener = listener;
    for (const sessionId of this.undeliveredTaps.splice(0)) listener(sessionId);
    return () => {
      this.tapListener = null;
    };
  }

  /** Returns the alerts due at `now`. Start alerts are removed, and the daily one moves a day on. */
  fireDueAlerts(now: number): FakeAlert[] {
    const dueAlerts = this.alerts.filter((alert) => alert.fireAt <= now);
    const repeatedAlerts = dueAlerts
      .filter((alert) => alert.kind === 'free')
      .map((alert) => ({ ...alert, fireAt: alert.fireAt + DAY_MS }));
    this.alerts = [...this.alerts.filter((alert) => alert.fireAt > now), ...repeatedAlerts];
    return dueAlerts;
  }

  /** A tap before the app subscribes is a cold start. */
  tapAlert(sessionId: string | null): void {
    if (this.tapListener) this.tapListener(sessionId);
    else this.undeliveredTaps.push(sessionId);
  }
}
