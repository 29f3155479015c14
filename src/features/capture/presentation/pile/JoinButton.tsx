import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { size, space } from '@/src/infrastructure/theme/tokens';

const GAP = 28;

/** The gap between two cards. With `onPress`, it offers to make them one. */
export function JoinButton({ label, onPress }: { label: string; onPress?: () => void }): ReactElement {
  const { t } = useLocale();
  if (!onPress) return <View style={styles.gap} />;
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.gap, styles.content]}>
        <Icon name="link" size={16} color="muted" />
        <AppText variant="small" color="muted">
          {t('capture.pile.join')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gap: { minHeight: GAP },
  // The target is taller than the gap, and reaches into the padding of the card below.
  target: { alignSelf: 'center', zIndex: 1, marginBottom: GAP - size.touch, paddingBottom: size.touch - GAP },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.lg },
});
