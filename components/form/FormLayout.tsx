import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/src/infrastructure/theme/tokens';

import { FooterBar } from '../FooterBar';
import type { FieldAnchors } from './useFieldAnchors';

type Props = {
  children: ReactNode;
  /** The Save button, which rides on top of the keyboard. */
  footer: ReactNode;
  anchors?: Pick<FieldAnchors<never>, 'scroller' | 'content'>;
};

export function FormLayout({ children, footer, anchors }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.form}>
      <KeyboardAwareScrollView
        ref={anchors?.scroller}
        bottomOffset={footerHeight + space.xl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={anchors?.content} collapsable={false} style={styles.fields}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <FooterBar onHeight={setFooterHeight}>{footer}</FooterBar>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  fields: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
