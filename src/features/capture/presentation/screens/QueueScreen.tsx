import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { FailureNotice, Notice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/Placeholder';
import { StackScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useJustChanged } from '@/components/useJustChanged';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { usePalette } from '@/src/infrastructure/theme/theme';
import { space } from '@/src/infrastructure/theme/tokens';

import { discardDraft } from '../../data/draftStore';
import { keepInPile } from '../../data/pile/pileChanges';
import { stepOf } from '../../domain/queue';
import { PILE_HREF, receiptHref } from '../captureLinks';
import { DraftReview } from '../components/review/DraftReview';
import { useQueueQuery, useSavedCopyQuery } from '../pile/pileQueries';
import { PileFailure } from '../pile/PileStatus';

const toOverview = (): void => router.dismissTo(PILE_HREF);

function OverviewButton(): ReactElement {
  return (
    <IconButton icon="view-agenda" label={useLocale().t('capture.pile.overview')} onPress={toOverview} />
  );
}

type Props = { id: string; title: string; isLast: boolean; resting: boolean };

function QueuedReview({ id, title, isLast, resting }: Props): ReactElement {
  const { t } = useLocale();
  const savedId = useSavedCopyQuery(id).data;
  const skipping = useAction();
  const goOn = (): void => router.setParams({ at: undefined, after: id });

  async function skip(): Promise<void> {
    // Any other stays in the pile for later.
    if (savedId) await discardDraft(id);
    goOn();
  }

  const notice = savedId && (
    <>
      <Notice icon="content-copy" text={t('capture.pile.copy')}>
        <View style={styles.choices}>
          <Chip
            icon="open-in-new"
            label={t('capture.pile.openSaved')}
            onPress={() => router.push(receiptHref(savedId))}
          />
        </View>
      </Notice>
      <FailureNotice code={skipping.failure} />
    </>
  );
  return (
    <DraftReview
      id={id}
      queue={{
        title,
        notice,
        actions: <OverviewButton />,
        saveLabel: t(isLast ? 'common.save' : 'capture.pile.saveAndNext'),
        skipLabel: t('capture.pile.skip'),
        resting,
        onSaved: (unsavedIds) => void keepInPile(id, unsavedIds).catch(console.warn).then(goOn),
        onSkip: () => void skipping.run(skip),
      }}
    />
  );
}

/** The pile's receipts in Review, one after the other. `at` names the one to show, `after` the one just done. */
export function QueueScreen(): ReactElement {
  const { t } = useLocale();
  const { accent } = usePalette();
  const params = useLocalSearchParams<{ at?: string; after?: string }>();
  const query = useQueueQuery('queue');
  const focused = useIsFocused();
  const step = query.data && stepOf(query.data, params);

  const resting = useJustChanged(step?.kind === 'review' && step.id);

  const isOver = focused && step?.kind === 'end' && !query.isFetching;
  useEffect(() => {
    if (isOver) toOverview();
  }, [isOver]);

  if (!step || step.kind === 'end') {
    return (
      <StackScreen title={t('capture.pile.untitled')}>
        <QueryPlaceholder query={query} />
      </StackScreen>
    );
  }
  const title = t('capture.pile.position', { position: step.position, total: step.total });
  if (step.kind === 'review')
    return <QueuedReview key={step.id} id={step.id!} title={title} isLast={step.isLast} resting={resting} />;
  return (
    <StackScreen title={title} actions={<OverviewButton />}>
      <View style={styles.waiting}>
        <ActivityIndicator aria-hidden size="large" color={accent} />
        <AppText variant="section" aria-live="polite" centered>
          {t('capture.pile.waitingForNext')}
        </AppText>
        <AppText variant="caption" color="muted" centered>
          {t('review.reading.onDevice')}
        </AppText>
        <PileFailure />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row' },
  waiting: { flex: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
});
