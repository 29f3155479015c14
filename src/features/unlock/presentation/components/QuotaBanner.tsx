import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { allowsNewReceipt, FREE_RECEIPTS } from '../../domain/quota';
import { useQuota } from '../useQuota';

/** "N of 20 used", which leads to Unlock. Nothing once the app is unlocked. */
export function QuotaBanner(): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const quota = useQuota();
  if (!quota || quota.unlocked) return null;

  const used = t('unlock.used', { used: quota.used, limit: FREE_RECEIPTS });
  const full = !allowsNewReceipt(quota);
  return (
    <Touchable
      label={`${used}, ${t('unlock.title')}`}
      onPress={() => router.navigate('/unlock')}
      style={[styles.banner, full && styles.fullBanner]}
    >
      <AppText variant="caption" style={styles.text}>
        {used}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            full && styles.fullFill,
            { width: `${Math.min(100, (100 * quota.used) / FREE_RECEIPTS)}%` },
          ]}
        />
      </View>
      <AppText variant="label" color="primary" style={styles.text}>
        {t('unlock.title')}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  fullBanner: { backgroundColor: palette.warningTint },
  text: { maxWidth: '100%' },
  track: {
    flex: 1,
    minWidth: 24,
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: palette.card,
  },
  fill: { height: '100%', borderRadius: 3, backgroundColor: palette.accent },
  fullFill: { backgroundColor: palette.warning },
}));
