import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, TouchableCard } from '@/components/Card';
import { useToday } from '@/components/useToday';
import type { ReceiptRow } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { soonestDeadline, spentByCurrency } from '../../domain/summary';

function Figure({ title, values, note }: { title: string; values: string[]; note: string }): ReactElement {
  return (
    <>
      <AppText variant="caption" color="muted">
        {title}
      </AppText>
      {values.map((value) => (
        <AppText key={value} variant="section" color="primary">
          {value}
        </AppText>
      ))}
      <AppText variant="caption" color="muted">
        {note}
      </AppText>
    </>
  );
}

/** What was spent at a merchant, and the next deadline, which opens its receipt. Blank while the receipts load. */
export function PurchaseSummary({ receipts }: { receipts?: readonly ReceiptRow[] }): ReactElement {
  const { t, formatDate, formatMoney } = useLocale();
  const today = useToday();
  const spent = useMemo(() => spentByCurrency(receipts ?? []), [receipts]);
  const deadline = useMemo(() => soonestDeadline(receipts ?? [], today), [receipts, today]);

  const title = t('merchants.page.nextDeadline');
  const date = deadline ? formatDate(deadline.date) : '–';
  const note = receipts ? t(`merchants.page.deadline.${deadline?.kind ?? 'none'}`) : '…';
  const figure = <Figure title={title} values={[date]} note={note} />;
  return (
    <View style={styles.figures}>
      <Card style={styles.figure}>
        <Figure
          title={t('merchants.page.spent')}
          values={spent.length > 0 ? spent.map(([currency, total]) => formatMoney(total, currency)) : ['–']}
          note={receipts ? t('merchants.receiptCount', { count: receipts.length }) : '…'}
        />
      </Card>
      {deadline ? (
        <TouchableCard
          label={[title, date, note, deadline.receipt.product].filter(Boolean).join(', ')}
          onPress={() => router.navigate({ pathname: '/receipt', params: { id: deadline.receipt.id } })}
          style={styles.figure}
        >
          {figure}
        </TouchableCard>
      ) : (
        <Card style={styles.figure}>{figure}</Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
