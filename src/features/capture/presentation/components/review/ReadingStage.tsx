import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { pagesOf } from '@/src/features/receipts/domain';
import { PageImage } from '@/src/features/receipts/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { readDraft } from '../../../data/draftReading';
import type { Draft } from '../../../domain/draft';

type Props = {
  draft: Draft;
  /** Called when the user cancels, or when the result cannot be stored. Must keep its identity. */
  onStop: () => void;
};

/** Reads the draft for as long as it is shown. Key it by the draft's pages. */
export function ReadingStage({ draft, onStop }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const [toRead] = useState(draft);
  const [stopping] = useState(() => new AbortController());
  const [page, setPage] = useState(1);
  const pages = pagesOf(toRead.pages);
  // A long PDF's text is read faster than its pages can be drawn, so each file shows its first page.
  const shown = pages.find(({ attachmentId }) => attachmentId === pages[page - 1]?.attachmentId);

  useEffect(() => {
    const reading = new AbortController();
    readDraft(toRead, { signal: reading.signal, stop: stopping.signal, onProgress: setPage }).catch(onStop);
    // After Cancel it runs out in the background, to keep the pages that were read.
    return () => void (stopping.signal.aborted || reading.abort());
  }, [toRead, stopping, onStop]);

  function cancel(): void {
    stopping.abort();
    onStop();
  }

  return (
    <View role="main" style={styles.stage}>
      <StatusBar style="light" />
      {shown && <PageImage page={shown} style={StyleSheet.absoluteFill} />}
      <View style={styles.scrim}>
        <View style={styles.panel}>
          <ActivityIndicator aria-hidden size="large" color={usePalette().accent} />
          <AppText role="heading" aria-live="polite" variant="section" color="onStage" centered>
            {t('review.reading.progress', { page, pages: pages.length })}
          </AppText>
          <AppText variant="caption" color="onStage" centered>
            {t('review.reading.onDevice')}
          </AppText>
          <ActionButton kind="tinted" label={t('common.cancel')} onPress={cancel} style={styles.cancel} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, backgroundColor: palette.stage },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: palette.scrim,
  },
  panel: {
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: palette.stageScrim,
  },
  cancel: { marginTop: space.sm, paddingHorizontal: space.xxl },
}));
