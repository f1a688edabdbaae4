import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { AlertRequest, AlertScheduler } from '../types/services';

/** Android fixes a channel's sound and vibration at creation: changing either needs a new id. */
const CHANNEL_IDS: Record<AlertRequest['style'], string> = {
  banner: 'banner-alerts',
  vibrate: 'vibration-alerts',
};
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];
/** iOS vibrates only for a notification that has a sound. app.config.ts bundles this file. */
const SILENT_SOUND = 'silence.wav';

async function createAndroidChannels(): Promise<void> {
  const vibration = { enableVibrate: true, vibrationPattern: VIBRATION_PATTERN_MS };
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.banner, {
    name: i18n.t('alerts.bannerChannel'),
    importance: Notifications.AndroidImportance.HIGH,
    ...vibration,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.vibrate, {
    name: i18n.t('alerts.vibrateChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    ...vibration,
  });
}

function buildContent(request: AlertRequest): Notifications.NotificationContentInput {
  const { title, body, sessionId, style } = request;
  const content = { title, body, data: sessionId === null ? {} : { sessionId } };
  if (Platform.OS === 'ios') {
    return { ...content, sound: style === 'banner' ? true : SILENT_SOUND };
  }
  // Content with neither `sound` nor `vibrate` is posted as silent, which overrides the channel.
  return { ...content, sound: style === 'banner', vibrate: VIBRATION_PATTERN_MS };
}

function buildTrigger(request: AlertRequest): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const channelId = CHANNEL_IDS[request.style];
  if (request.kind === 'start') {
    return { type: DATE, date: request.fireAt, channelId };
  }
  const fireDate = new Date(request.fireAt);
  return { type: DAILY, hour: fireDate.getHours(), minute: fireDate.getMinutes(), channelId };
}

export function createAlertScheduler(): AlertScheduler {
  let channelSetup: { language: string; promise: Promise<void> } | null = null;
  let lastTapKey: string | null = null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // On Android, false would also suppress the banner and the vibration.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** Creates the channels on first use, and renames them after a language change. */
  async function ensureChannels(): Promise<void> {
    if (Platform.OS !== 'android') return;
    if (channelSetup === null || channelSetup.language !== i18n.language) {
      channelSetup = { language: i18n.language, promise: createAndroidChannels() };
    }
    try {
      await channelSetup.promise;
    } catch (error) {
      channelSetup = null;
      throw error;
    }
  }

  return {
    async getPermission() {
      // On Android, `granted` can be true while notifications are disabled for the app.
      const { status } = await Notifications.getPermissionsAsync();
      return status;
    },

    async requestPermission() {
      await ensureChannels();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status === 'granted' ? 'granted' : 'denied';
    },

    async schedule(request) {
      await ensureChannels();
      return Notifications.scheduleNotificationAsync({
        content: buildContent(request),
        trigger: buildTrigger(request),
      });
    },

    cancel: (osNotificationId) => Notifications.cancelScheduledNotificationAsync(osNotificationId),

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    subscribeToTaps(listener) {
      // The native module both stores and emits each tap, so one tap can arrive by both routes.
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        const sessionId = notification.request.content.data?.sessionId;
        listener(typeof sessionId === 'string' ? sessionId : null);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const storedResponse = Notifications.getLastNotificationResponse();
      if (storedResponse) handleResponse(storedResponse);
      return () => subscription.remove();
    },
  };
}
