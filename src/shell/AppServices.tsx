import type { ReactElement } from 'react';

/** The parts that work in the background for as long as the app is open. */
export function AppServices(): ReactElement {
  return (
    <>
      {/* reading */}

      {/* reminders */}

      {/* capture */}

      {/* intake */}

      {/* sync */}
    </>
  );
}
