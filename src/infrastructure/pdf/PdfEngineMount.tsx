import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { wantedPdfView } from './pdfView';
import PdfEngineView from './PdfEngineView';

/** Keeps the hidden web view mounted while PDFs are being read or drawn. */
export function PdfEngineMount(): ReactElement | null {
  const view = useSyncExternalStore(wantedPdfView.subscribe, wantedPdfView.get);
  if (!view) return null;
  return (
    <View style={styles.hidden} aria-hidden>
      <PdfEngineView
        key={view.id}
        exchange={view.exchange}
        dom={{ onContentProcessDidTerminate: view.died, onRenderProcessGone: view.died }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The system pauses a web view that has no size.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
