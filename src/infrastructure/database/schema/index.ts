// The tables as queries see them. `migrations/` creates them, and a test holds the two together.
export * from './attachments';
export * from './categories';
export * from './local';
export * from './merchants';
export * from './receipts';
export * from './reminders';
export * from './search';
