import type { PermissionState, ReminderMessage, ReminderScheduler } from '../domain/ReminderScheduler';

// A browser shows nothing while the app is closed, so messages wait in storage until it is open again.
const STORAGE_KEY = 'pendingReminders';
const CHECK_EVERY_MS = 10_000;

const load = (): ReminderMessage[] =>
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as ReminderMessage[];
const store = (messages: ReminderMessage[]): void =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(messages));
const without = (id: string): ReminderMessage[] => load().filter((message) => message.id !== id);

function permission(): PermissionState {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function show({ id, receiptId, title, body }: ReminderMessage, onOpen: (receiptId: string) => void): void {
  store(without(id));
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    onOpen(receiptId);
  };
}

export const reminderScheduler: ReminderScheduler = {
  async schedule(reminder) {
    if (permission() !== 'granted') return 'denied';
    store([...without(reminder.id), reminder]);
    return 'scheduled';
  },

  cancel: async (id) => store(without(id)),

  permissionState: async () => permission(),

  async requestPermission() {
    if (permission() === 'undetermined') await Notification.requestPermission();
    return permission();
  },

  pending: async () => load(),

  listen(onOpen) {
    const timer = setInterval(() => {
      for (const message of load()) if (message.fireAt <= Date.now()) show(message, onOpen);
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  },
};
