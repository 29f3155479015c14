export { DeadlineCard } from './components/DeadlineCard';
export { ReminderService } from './ReminderService';
