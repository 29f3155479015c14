import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { TopLayerProps } from './TopLayer';

/** iOS refuses a Modal from the root while another screen is presented, so this draws in the window itself. */
export function TopLayer({ label, onDismiss, children }: TopLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View aria-modal aria-label={label} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
