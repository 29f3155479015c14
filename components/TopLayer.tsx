import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export type TopLayerProps = { label: string; onDismiss: () => void; children: ReactNode };

/** Draws over everything, open sheets included. */
export function TopLayer({ label, onDismiss, children }: TopLayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
