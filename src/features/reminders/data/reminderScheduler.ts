import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { currentLocale } from '@/src/infrastructure/localization/locale';

import type { PermissionState, ReminderMessage, ReminderScheduler } from '../domain/ReminderScheduler';

const CHANNEL = 'deadlines';
/** iOS throws on a time that has just passed. */
const SOONEST_MS = 2000;
/** Time to cancel a missed message that is no longer wanted, before it shows. */
const MISSED_MS = 60_000;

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

/** The messages that this run of the app has set an alarm for. */
const armed = new Set<string>();

async function arm(
  { id, receiptId, fireAt, title, body }: ReminderMessage,
  leastDelayMs: number,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // The trigger is read back in a different shape on each platform, so the time also goes in the data.
    content: { title, body, sound: true, data: { receiptId, fireAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(fireAt, Date.now() + leastDelayMs),
      channelId: CHANNEL,
    },
  });
  armed.add(id);
}

export const reminderScheduler: ReminderScheduler = {
  async schedule(message) {
    if ((await reminderScheduler.permissionState()) !== 'granted') return 'denied';
    await ensureChannel();
    await arm(message, SOONEST_MS);
    return 'scheduled';
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  permissionState: async () => stateOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    return stateOf(await Notifications.requestPermissionsAsync());
  },

  async pending() {
    const messages = (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier, content }) => ({
        id: identifier,
        receiptId: String(content.data?.receiptId),
        fireAt: Number(content.data?.fireAt),
        title: content.title ?? '',
        body: content.body ?? '',
      }),
    );
    // A force stop on Android clears the alarms and leaves this list, so an earlier run's word is not taken.
    if ((await reminderScheduler.permissionState()) === 'granted') {
      for (const message of messages) if (!armed.has(message.id)) await arm(message, MISSED_MS);
    }
    return messages;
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
