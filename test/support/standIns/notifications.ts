// expo-notifications in memory: it records what is scheduled, and lets a test fire and tap it.
const listeners = new Set();
let lastResponse = null;

export const notifications = {
  scheduled: new Map(),
  /** The ids that will really fire. A force stop on Android clears these and leaves `scheduled`. */
  alarms: new Set(),
  permission: { granted: false, canAskAgain: true },
  /** What the user will answer to the system's question. */
  willAllow: true,
  timesAsked: 0,

  /** Shows the soonest notification, and returns the function that taps it. */
  fireNext() {
    const [request] = [...this.scheduled.values()]
      .filter(({ identifier }) => this.alarms.has(identifier))
      .sort((a, b) => a.trigger.date - b.trigger.date);
    this.scheduled.delete(request.identifier);
    return () => {
      lastResponse = { notification: { request } };
      for (const listener of listeners) listener(lastResponse);
    };
  },
};

export function resetNotifications() {
  lastResponse = null;
  notifications.scheduled.clear();
  notifications.alarms.clear();
  Object.assign(notifications, {
    permission: { granted: false, canAskAgain: true },
    willAllow: true,
    timesAsked: 0,
  });
}

export const PermissionStatus = { DENIED: 'denied' };
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => notifications.permission;
export const getAllScheduledNotificationsAsync = async () => [...notifications.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void notifications.scheduled.delete(id);
export const scheduleNotificationAsync = async (request) => {
  notifications.scheduled.set(request.identifier, request);
  notifications.alarms.add(request.identifier);
};
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);

export async function requestPermissionsAsync() {
  notifications.timesAsked += 1;
  return (notifications.permission = { granted: notifications.willAllow, canAskAgain: false });
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
