import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FailureNotice, Notice } from '@/components/Notice';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { joinDrafts } from '../../data/pile/pileChanges';
import { receiptHref, reviewHref } from '../captureLinks';
import { useSavedOrderQuery } from '../pile/pileQueries';

/** Offers to add a new draft's pages to the order that was saved from a link. Review then goes on with that receipt. */
export function SameOrderOffer({
  draftId,
  inQueue,
}: {
  draftId: string;
  inQueue: boolean;
}): ReactElement | null {
  const { t } = useLocale();
  const order = useSavedOrderQuery(draftId).data;
  const attaching = useAction();
  if (!order) return null;

  async function attach(receiptId: string): Promise<void> {
    await joinDrafts(receiptId, [draftId]);
    if (inQueue) router.setParams({ at: receiptId, after: undefined });
    else router.replace(reviewHref(receiptId));
  }

  return (
    <Notice
      icon="link"
      text={order.shop ? t('capture.sameOrder.from', { shop: order.shop }) : t('capture.sameOrder.text')}
    >
      <View style={styles.choices}>
        <Chip
          icon="attach-file"
          label={t('capture.sameOrder.attach')}
          onPress={() => attaching.run(() => attach(order.id))}
        />
        <Chip label={t('common.open')} onPress={() => router.push(receiptHref(order.id))} />
      </View>
      <FailureNotice code={attaching.failure} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
