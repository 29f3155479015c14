import { useEffect } from 'react';

import { useForeground } from '@/components/useForeground';

import { startSyncing, syncNow } from '../data/syncRunner';

/** Syncs on start, on foreground and after each change, if the user has switched sync on. */
export function SyncService(): null {
  useEffect(startSyncing, []);
  useForeground(syncNow);
  return null;
}
