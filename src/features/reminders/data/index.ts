export { hasUrgentDeadline, itemDeadlines, replanReminders } from './reminderStore';
