import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { size, space } from '@/src/infrastructure/theme/tokens';

import { TYPEWRITER_FONT } from '../TextSheetView';

/** A mail or shared text in full, at the user's text size, to select and copy. */
export function ScrollingText({ text, label }: { text: string; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      role="document"
      aria-label={label}
      tabIndex={0}
      style={styles.ground}
      contentContainerStyle={styles.content}
    >
      <AppText selectable variant="caption" style={styles.text}>
        {text}
      </AppText>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.card },
  content: { width: '100%', maxWidth: size.contentWidth, alignSelf: 'center', padding: space.lg },
  text: { fontFamily: TYPEWRITER_FONT },
}));
