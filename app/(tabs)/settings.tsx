import type { ReactElement } from 'react';

import { PreferencesScreen } from '@/src/features/settings/presentation/screens/PreferencesScreen';
import { SyncGroup } from '@/src/features/sync/presentation';
import { UnlockGroup } from '@/src/features/unlock/presentation';

export default function Preferences(): ReactElement {
  return (
    <PreferencesScreen>
      <SyncGroup />
      <UnlockGroup />
    </PreferencesScreen>
  );
}
