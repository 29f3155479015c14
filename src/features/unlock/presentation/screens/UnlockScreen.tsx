import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { FailureNotice, Notice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/Placeholder';
import { Row, RowGroup } from '@/components/Row';
import { ScreenScroll, StackScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useJustChanged } from '@/components/useJustChanged';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { testBilling } from '../../data/testBilling';
import type { Price, PurchaseOutcome } from '../../domain/Billing';
import { FREE_RECEIPTS } from '../../domain/quota';
import { useOfferQuery } from '../unlockQueries';

// Only a route of this app may follow: the address can come from outside.
const OWN_ROUTE = /^\/[a-z]/;

function Purchase({ price, unlocked }: { price: Price | null; unlocked: boolean }): ReactElement {
  const { t, formatMoney } = useLocale();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const { run, busy, failure } = useAction();
  const justChanged = useJustChanged(unlocked);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(price ? null : 'store-unavailable');

  const settle = (purchase: () => Promise<PurchaseOutcome>): Promise<void> =>
    run(async () => {
      const result = await purchase();
      setOutcome(result);
      if (result === 'unlocked' && next && OWN_ROUTE.test(next)) router.replace(next);
    });

  return (
    <View style={styles.purchase}>
      <FailureNotice code={failure} />
      {(outcome === 'nothing-to-restore' || outcome === 'store-unavailable') && (
        <Notice tone="danger" text={t(`unlock.problems.${outcome}`)} />
      )}
      {unlocked ? (
        <>
          <Notice tone="success" text={t('unlock.thanks')} />
          <ActionButton
            kind="quiet"
            label={t('unlock.lockAgain')}
            disabled={justChanged}
            onPress={() => run(testBilling.lockAgain)}
          />
        </>
      ) : (
        <>
          <ActionButton
            label={
              price
                ? t('unlock.buyFor', { price: formatMoney(price.amount, price.currency) })
                : t('unlock.buy')
            }
            busy={busy}
            disabled={justChanged}
            onPress={() => settle(() => testBilling.buy())}
          />
          <ActionButton
            kind="tinted"
            label={t('unlock.restore')}
            disabled={busy || justChanged}
            onPress={() => settle(() => testBilling.restore())}
          />
        </>
      )}
      <AppText variant="caption" color="muted" centered>
        {t('unlock.testNote')}
      </AppText>
    </View>
  );
}

export function UnlockScreen(): ReactElement {
  const { t } = useLocale();
  const { kept } = useLocalSearchParams<{ kept?: string }>();
  const offer = useOfferQuery();
  return (
    <StackScreen title={t('unlock.title')}>
      <ScreenScroll>
        {kept && !offer.data?.unlocked ? <Notice tone="success" text={t('unlock.kept')} /> : null}
        <View style={styles.hero}>
          <IconTile icon="workspace-premium" side={80} />
          <AppText
            role="heading"
            aria-level={2}
            variant="amount"
            color="primary"
            centered
            style={styles.text}
          >
            {t('unlock.unlimited')}
          </AppText>
          <AppText color="muted" centered style={styles.text}>
            {t('unlock.explanation', { limit: FREE_RECEIPTS })}
          </AppText>
        </View>
        <RowGroup>
          <Row icon="all-inclusive" title={t('unlock.once')} description={t('unlock.onceDetail')} />
          <Row icon="group" title={t('unlock.family')} description={t('unlock.familyDetail')} />
          <Row icon="lock-open" title={t('unlock.yours')} description={t('unlock.yoursDetail')} />
        </RowGroup>
        {offer.data ? <Purchase {...offer.data} /> : <QueryPlaceholder query={offer} />}
      </ScreenScroll>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.md },
  text: { maxWidth: '100%' },
  purchase: { gap: space.sm },
});
