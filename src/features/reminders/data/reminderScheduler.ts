import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { currentLocale } from '@/src/infrastructure/localization/locale';

import type { PermissionState, ReminderScheduler } from '../domain/ReminderScheduler';

const CHANNEL = 'deadlines';

// Android 13 reports "denied" before it has ever asked, so `canAskAgain` decides.
function stateOf({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  // It also reports the permission as granted while the app's notifications are switched off.
  if (granted) return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android asks for permission only once a channel exists. On iOS this does nothing. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: currentLocale().t('reminders.deadlines'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const reminderScheduler: ReminderScheduler = {
  async schedule({ id, receiptId, fireAt, title, body }) {
    if ((await reminderScheduler.permissionState()) !== 'granted') return 'denied';
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // The trigger is read back in a different shape on each platform, so the time also goes in the data.
      content: { title, body, sound: true, data: { receiptId, fireAt } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS throws on a time that has just passed.
        date: Math.max(fireAt, Date.now() + 2000),
        channelId: CHANNEL,
      },
    });
    return 'scheduled';
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  permissionState: async () => stateOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    return stateOf(await Notifications.requestPermissionsAsync());
  },

  async pending() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      id: identifier,
      receiptId: String(content.data?.receiptId),
      fireAt: Number(content.data?.fireAt),
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },

  listen(onOpen) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const open = (response: Notifications.NotificationResponse | null): void => {
      const receiptId = response?.notification.request.content.data?.receiptId;
      if (typeof receiptId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onOpen(receiptId);
    };
    // The tap that started the app came before anything listened.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  openSettings,
};
