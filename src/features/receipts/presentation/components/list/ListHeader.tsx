import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { QuotaBanner } from '@/src/features/unlock/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { Choose } from '../../useReceiptFilter';

type Props = {
  offersArchive: boolean;
  includesArchive: boolean;
  choose: Choose;
  notice: ReactNode;
  partial: boolean;
};

/** What scrolls away with the rows: "Include archived" and the free receipts left. */
export const ListHeader = memo(function ListHeader({
  offersArchive,
  includesArchive,
  choose,
  notice,
  partial,
}: Props): ReactElement {
  const { t } = useLocale();
  const label = t('receipts.list.includeArchived');
  return (
    <View style={styles.header}>
      {offersArchive && (
        <Touchable
          role="checkbox"
          aria-checked={includesArchive}
          label={label}
          onPress={() => choose({ includeArchived: !includesArchive })}
          style={styles.checkbox}
        >
          <Icon
            name={includesArchive ? 'check-box' : 'check-box-outline-blank'}
            size={22}
            color={includesArchive ? 'primary' : 'muted'}
          />
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      )}
      <QuotaBanner />
      {notice}
      {partial && <Notice text={t('receipts.list.indexing')} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.xs, paddingHorizontal: space.lg },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    marginTop: -space.xs,
  },
  label: { flexShrink: 1 },
});
