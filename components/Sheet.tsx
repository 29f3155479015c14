import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ANNOUNCES_DISMISSAL } from './sheet/announcesDismissal';
import { SlidingPanel, type SheetContent } from './sheet/SlidingPanel';
import { useSheetExit } from './sheet/useSheetExit';

export type { CloseSheet } from './sheet/useSheetExit';

type Props = {
  title: string;
  /** Called once the sheet has fully closed. Stop rendering it then. */
  onClose: () => void;
  /** As a function, it is handed `close`. */
  children: SheetContent;
};

/** A bottom sheet over a scrim, for a route that is presented as a transparent modal. */
export function SheetPanel({ onClose, ...content }: Props): ReactElement {
  const { phase, close } = useSheetExit(onClose);
  return <SlidingPanel {...content} leaving={phase !== 'open'} close={close} />;
}

/** The same sheet over the current screen. Render it only while it is open. */
export function Sheet({ onClose, ...content }: Props): ReactElement | null {
  const focused = useIsFocused();
  const [dismissed, setDismissed] = useState(!ANNOUNCES_DISMISSAL);
  const { phase, close } = useSheetExit(onClose, focused && !dismissed);
  // A share or a notification can open another screen meanwhile; the sheet waits behind it.
  if (!focused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={phase !== 'out'}
      aria-label={content.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => close()}
      onDismiss={() => setDismissed(true)}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.window}>
        <SlidingPanel {...content} leaving={phase !== 'open'} close={close} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
