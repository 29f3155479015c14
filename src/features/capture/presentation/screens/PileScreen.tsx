import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { askUser } from '@/components/askUser';
import { IconButton } from '@/components/IconButton';
import { QueryPlaceholder } from '@/components/Placeholder';
import { StackScreen } from '@/components/Screen';
import { showToast } from '@/components/showToast';
import { useAction } from '@/components/useAction';
import { currentLocale, useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { Overview, PileItem } from '../../data/pile/overview';
import { closePile, discardPile, joinDrafts } from '../../data/pile/pileChanges';
import { saveReady } from '../../data/pile/saveReady';
import { countLeft, countSaved } from '../../domain/queue';
import { reviewHref } from '../captureLinks';
import { JoinButton } from '../pile/JoinButton';
import { PileCard } from '../pile/PileCard';
import { PileFooter } from '../pile/PileFooter';
import { useOverviewQuery } from '../pile/pileQueries';
import { PileStatus } from '../pile/PileStatus';

const isJoinable = (item?: PileItem): item is PileItem =>
  item !== undefined && item.verdict.kind !== 'reading' && item.verdict.kind !== 'addition';

/** Leaves once all is done. Files that turn out to be one receipt go to Review, as a single file does. */
function useLeaveWhenDone(overview: Overview | undefined, focused: boolean): void {
  const sawReading = useRef<boolean>(undefined);
  const hasLeft = useRef(false);
  useEffect(() => {
    // Whoever comes back from Review does not want to be sent there again.
    if (!focused) sawReading.current = false;
    if (!overview || !focused || hasLeft.current) return;
    const { queue, items, waiting, refused } = overview;
    const isJustRead = sawReading.current !== false;
    sawReading.current = waiting > 0;
    if (waiting > 0 || refused.length > 0) return;
    const only = isJustRead && queue.entries.length === 1 ? items[0] : undefined;
    if (!only && countLeft(queue) > 0) return;
    hasLeft.current = true;
    closePile().catch(console.warn);
    if (only) return router.replace(reviewHref(only.id));
    const count = countSaved(queue);
    if (count > 0) showToast({ text: currentLocale().t('capture.pile.done', { count }) });
    router.dismissTo('/');
  }, [overview, focused]);
}

/** The receipts that several files came to, to save at once, to review one by one, or to group otherwise. */
export function PileScreen(): ReactElement {
  const { t } = useLocale();
  const action = useAction();
  const focused = useIsFocused();
  const [saving, setSaving] = useState<{ done: number; total: number } | null>(null);
  // Each save changes what all the others are derived from, so the overview rests while they are saved.
  const query = useOverviewQuery(undefined, {
    skip: !focused || saving !== null,
    refetchOnMountOrArgChange: true,
  });
  const [overview, setOverview] = useState<Overview>();
  const fresh = query.isFetching ? undefined : query.currentData;
  const shown = query.currentData;
  if (shown && shown !== overview) setOverview(shown);
  useLeaveWhenDone(fresh, focused);

  if (!overview) {
    return (
      <StackScreen title={t('capture.pile.untitled')}>
        <QueryPlaceholder query={query} />
      </StackScreen>
    );
  }
  const { items, queue, waiting } = overview;
  const readyIds = items.filter(({ verdict }) => verdict.kind === 'ready').map(({ id }) => id);

  async function saveAll(): Promise<void> {
    const total = readyIds.length;
    setSaving({ done: 0, total });
    await saveReady(readyIds, (done) => setSaving({ done, total })).finally(() => setSaving(null));
  }

  async function discardAll(): Promise<void> {
    const answer = await askUser({
      title: t('capture.pile.discard.title', { count: countLeft(queue) }),
      text: t('capture.pile.discard.text'),
      choices: [
        { answer: 'discard', label: t('common.discard'), kind: 'danger' },
        { answer: 'keep', label: t('common.cancel'), kind: 'tinted' },
      ],
    });
    if (answer === 'discard') await discardPile();
  }

  function renderItem({ item, index }: { item: PileItem; index: number }): ReactElement {
    const above = items[index - 1];
    const number = index + 1;
    return (
      <View style={styles.slot}>
        {above && (
          <JoinButton
            label={t('capture.pile.joinLabel', { above: index, below: number })}
            onPress={
              isJoinable(above) && isJoinable(item)
                ? () => action.run(() => joinDrafts(above.id, [item.id]))
                : undefined
            }
          />
        )}
        <PileCard item={item} number={number} run={action.run} />
      </View>
    );
  }

  const [first, ...others] = items;
  return (
    <StackScreen
      title={
        waiting > 0 || !first ? t('capture.pile.untitled') : t('capture.pile.title', { count: items.length })
      }
      actions={
        first && (
          <IconButton
            icon="delete-sweep"
            label={t('capture.pile.discard.all')}
            onPress={() => action.run(discardAll)}
          />
        )
      }
    >
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<PileStatus overview={overview} />}
        ListFooterComponent={
          first && others.length > 1 && items.every(isJoinable) && waiting === 0 ? (
            <ActionButton
              kind="quiet"
              icon="link"
              label={t('capture.pile.joinAll')}
              onPress={() =>
                action.run(() =>
                  joinDrafts(
                    first.id,
                    others.map(({ id }) => id),
                  ),
                )
              }
              style={styles.joinAll}
            />
          ) : null
        }
        contentContainerStyle={styles.content}
      />
      {countLeft(queue) > 0 && (
        <PileFooter
          ready={readyIds.length}
          isReading={waiting > 0}
          saving={saving}
          failure={action.failure}
          onSaveAll={() => action.run(saveAll)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  slot: { paddingHorizontal: space.lg },
  joinAll: { marginTop: space.sm, marginHorizontal: space.lg },
});
