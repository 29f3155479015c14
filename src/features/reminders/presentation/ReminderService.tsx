import { router } from 'expo-router';
import { useEffect } from 'react';

import { useForeground } from '@/components/useForeground';
import { onDbChange, type Topic } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { askPermissionIfNeeded, reconcileReminders } from '../data/reconcileReminders';
import { reminderScheduler } from '../data/reminderScheduler';

// Reminders are stored with their receipt, so a hand-over that fails is made up for by the next.
const reconcile = (): void => void reconcileReminders().catch(console.warn);

function afterChange(topics: readonly Topic[]): void {
  if (topics.includes('receipts')) void askPermissionIfNeeded().catch(console.warn).then(reconcile);
  else if (topics.includes('merchants') || topics.includes('settings')) reconcile();
}

/** Keeps the system's notifications in step with the receipts, and opens the receipt of one that is tapped. */
export function ReminderService(): null {
  const { language } = useLocale();
  useEffect(reconcile, [language]);
  useForeground(reconcile);
  useEffect(() => onDbChange(afterChange), []);
  useEffect(
    () => reminderScheduler.listen((id) => router.navigate({ pathname: '/receipt', params: { id } })),
    [],
  );
  return null;
}
