import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { AlertRequest } from '../types/services';
import { createAlertScheduler } from './alertScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

const START_REQUEST: AlertRequest = {
  kind: 'start',
  fireAt: 1_805_882_400_000,
  sessionId: 'session-1',
  style: 'banner',
  title: 'Math',
  body: 'Lecture 1',
};
const FREE_REQUEST: AlertRequest = {
  ...START_REQUEST,
  kind: 'free',
  fireAt: Date.parse('2027-03-24T21:30:00+09:00'),
  sessionId: null,
};

function createPermission(status: string) {
  return { status, granted: true } as Notifications.NotificationPermissionsStatus;
}

function createResponse(data: Record<string, unknown> | undefined, date = 1000) {
  return {
    notification: { date, request: { identifier: 'notification-1', content: { data } } },
  } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

function getScheduledRequest() {
  return notifications.scheduleNotificationAsync.mock.lastCall![0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.requestPermissionsAsync.mockResolvedValue(createPermission('granted'));
  await i18n.changeLanguage('en');
});

describe('creation', () => {
  test('presents alerts in the foreground', async () => {
    createAlertScheduler();

    const [handler] = notifications.setNotificationHandler.mock.lastCall!;
    expect(await handler?.handleNotification(createResponse({}).notification)).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  test('neither prompts nor creates channels', () => {
    createAlertScheduler();

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  test.each(['granted', 'denied', 'undetermined'])('reads status %s', async (status) => {
    notifications.getPermissionsAsync.mockResolvedValue(createPermission(status));

    expect(await createAlertScheduler().getPermission()).toBe(status);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('maps a request with status %s to %s', async (status, expected) => {
    notifications.requestPermissionsAsync.mockResolvedValue(createPermission(status));

    expect(await createAlertScheduler().requestPermission()).toBe(expected);
  });

  test('requests alerts and sounds, but no badge', async () => {
    await createAlertScheduler().requestPermission();

    expect(notifications.requestPermissionsAsync.mock.calls).toEqual([
      [{ ios: { allowAlert: true, allowSound: true } }],
    ]);
  });
});

describe('channels', () => {
  if (Platform.OS === 'ios') {
    test('creates none on iOS', async () => {
      await createAlertScheduler().requestPermission();

      expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    });
    return;
  }

  test('creates a banner channel and a soundless vibration channel', async () => {
    await createAlertScheduler().requestPermission();

    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    const vibration = { enableVibrate: true, vibrationPattern: [0, 400, 200, 400] };
    expect(notifications.setNotificationChannelAsync.mock.calls).toStrictEqual([
      ['banner-alerts', { name: 'Banner alerts', importance: HIGH, ...vibration }],
      [
        'vibration-alerts',
        { name: 'Vibration-only alerts', importance: DEFAULT, sound: null, ...vibration },
      ],
    ]);
  });

  test('creates both channels before the permission prompt', async () => {
    await createAlertScheduler().requestPermission();

    expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[1]).toBeLessThan(
      notifications.requestPermissionsAsync.mock.invocationCallOrder[0]!,
    );
  });

  test('creates the channels once for concurrent alerts', async () => {
    const scheduler = createAlertScheduler();

    await Promise.all([scheduler.schedule(START_REQUEST), scheduler.schedule(FREE_REQUEST)]);

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(2);
  });

  test('retries channel creation after a failure', async () => {
    const scheduler = createAlertScheduler();
    notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('Unavailable'));
    await expect(scheduler.schedule(START_REQUEST)).rejects.toThrow('Unavailable');

    await scheduler.schedule(START_REQUEST);

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(3);
  });

  test('updates the channels after a language change', async () => {
    const scheduler = createAlertScheduler();
    await scheduler.schedule(START_REQUEST);

    await i18n.changeLanguage('ko');
    await scheduler.schedule(START_REQUEST);

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(4);
  });
});

describe('schedule', () => {
  test('resolves to the notification identifier', async () => {
    notifications.scheduleNotificationAsync.mockResolvedValueOnce('notification-1');

    expect(await createAlertScheduler().schedule(START_REQUEST)).toBe('notification-1');
  });

  test('fires a start alert once, at fireAt', async () => {
    await createAlertScheduler().schedule(START_REQUEST);

    expect(getScheduledRequest().trigger).toEqual({
      type: 'date',
      date: 1_805_882_400_000,
      channelId: 'banner-alerts',
    });
  });

  test('repeats a free alert daily at the local time of fireAt', async () => {
    await createAlertScheduler().schedule(FREE_REQUEST);

    expect(getScheduledRequest().trigger).toEqual({
      type: 'daily',
      hour: 21,
      minute: 30,
      channelId: 'banner-alerts',
    });
  });

  test('gives a banner alert its text, its sessionId and the default sound', async () => {
    await createAlertScheduler().schedule(START_REQUEST);

    expect(getScheduledRequest().content).toEqual({
      title: 'Math',
      body: 'Lecture 1',
      data: { sessionId: 'session-1' },
      sound: true,
      vibrate: Platform.select({ android: [0, 400, 200, 400] }),
    });
  });

  test('omits a null sessionId', async () => {
    await createAlertScheduler().schedule(FREE_REQUEST);

    expect(getScheduledRequest().content.data).toStrictEqual({});
  });

  test('makes a vibration-only alert vibrate without audible sound', async () => {
    await createAlertScheduler().schedule({ ...START_REQUEST, style: 'vibrate' });

    expect(getScheduledRequest()).toMatchObject({
      content: Platform.select<object>({
        ios: { sound: 'silence.wav' },
        android: { sound: false, vibrate: [0, 400, 200, 400] },
      }),
      trigger: { channelId: 'vibration-alerts' },
    });
  });
});

describe('cancellation', () => {
  test('cancels one alert', async () => {
    await createAlertScheduler().cancel('notification-1');

    expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['notification-1']]);
  });

  test('cancels all alerts', async () => {
    await createAlertScheduler().cancelAll();

    expect(notifications.cancelAllScheduledNotificationsAsync.mock.calls).toEqual([[]]);
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();
  const startResponse = createResponse({ sessionId: 'session-1' });

  test('reports the sessionId of a tapped start alert', () => {
    createAlertScheduler().subscribeToTaps(listener);

    emitResponse(startResponse);

    expect(listener.mock.calls).toEqual([['session-1']]);
  });

  test.each([{}, undefined])('reports null for an alert whose data is %j', (data) => {
    createAlertScheduler().subscribeToTaps(listener);

    emitResponse(createResponse(data));

    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('reports the tap that launched the app', () => {
    notifications.getLastNotificationResponse.mockReturnValue(startResponse);

    createAlertScheduler().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['session-1']]);
  });

  test('reports a tap once when it is both stored and emitted', () => {
    notifications.getLastNotificationResponse.mockReturnValue(startResponse);
    createAlertScheduler().subscribeToTaps(listener);

    emitResponse(startResponse);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a tap on each delivery of the daily alert', () => {
    createAlertScheduler().subscribeToTaps(listener);

    emitResponse(createResponse({}, 0));
    emitResponse(createResponse({}, 86_400_000));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('clears the stored response after a tap', () => {
    createAlertScheduler().subscribeToTaps(listener);

    emitResponse(startResponse);

    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
    const unsubscribe = createAlertScheduler().subscribeToTaps(listener);

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
