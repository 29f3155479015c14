import type { ReactElement } from 'react';

import { ReminderService } from '@/src/features/reminders/presentation/ReminderService';

/** The parts that work in the background for as long as the app is open. */
export function AppServices(): ReactElement {
  return (
    <>
      {/* reading */}

      <ReminderService />

      {/* capture */}

      {/* intake */}

      {/* sync */}
    </>
  );
}
