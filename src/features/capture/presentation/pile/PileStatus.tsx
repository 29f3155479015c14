import { useSyncExternalStore, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import type { Overview } from '../../data/pile/overview';
import { forgetRefusals } from '../../data/pile/pileChanges';
import { pileFailure, workOnPile } from '../../data/pile/pileWork';
import type { Refusal } from '../../domain/pile';
import { countSaved } from '../../domain/queue';

/** Why the files that are left are not being read, with a way to go on. */
export function PileFailure(): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const failure = useSyncExternalStore(pileFailure.subscribe, pileFailure.get);
  return (
    failure && (
      <Notice tone="danger" text={t(`failures.${failure}`)}>
        <View style={styles.line}>
          <Chip icon="refresh" label={t('common.retry')} onPress={() => void workOnPile()} />
        </View>
      </Notice>
    )
  );
}

function Refusals({ refused }: { refused: readonly Refusal[] }): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Notice tone="warning" text={t('capture.refused', { count: refused.length })}>
      {[...new Set(refused.map(({ reason }) => reason))].map((reason) => {
        const names = refused.flatMap((refusal) => (refusal.reason === reason && refusal.name) || []);
        return (
          <View key={reason}>
            {names.length > 0 && <AppText variant="label">{names.join(', ')}</AppText>}
            <AppText variant="caption">
              {t(reason === 'interrupted' ? 'capture.pile.interrupted' : `failures.${reason}`)}
            </AppText>
          </View>
        );
      })}
      <View style={styles.line}>
        <Chip label={t('common.ok')} onPress={() => void forgetRefusals().catch(console.warn)} />
      </View>
    </Notice>
  );
}

/** How far reading has come, then what it came to, and the files that were left out. */
export function PileStatus({
  overview: { items, queue, waiting, files, refused },
}: {
  overview: Overview;
}): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const { accent } = usePalette();
  const ready = items.filter(({ verdict }) => verdict.kind === 'ready').length;
  const counts = {
    saved: countSaved(queue),
    ready,
    toLookAt: items.length - ready,
  };
  const progress = t('capture.pile.reading', { file: files - waiting + 1, files });
  return (
    <View style={styles.status}>
      {waiting > 0 ? (
        <View style={styles.reading}>
          <View style={styles.line}>
            <ActivityIndicator aria-hidden color={accent} />
            <AppText variant="label" color="primary" style={styles.text}>
              {progress}
            </AppText>
          </View>
          <View
            role="progressbar"
            aria-label={progress}
            aria-valuemin={0}
            aria-valuemax={files}
            aria-valuenow={files - waiting}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${(100 * (files - waiting)) / files}%` }]} />
          </View>
        </View>
      ) : (
        <AppText variant="caption" color="muted" aria-live="polite" style={styles.summary}>
          {(['saved', 'ready', 'toLookAt'] as const)
            .filter((name) => counts[name] > 0)
            .map((name) => t(`capture.pile.counts.${name}`, { count: counts[name] }))
            .join(' · ')}
        </AppText>
      )}
      <PileFailure />
      {refused.length > 0 && <Refusals refused={refused} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  status: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  reading: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
  summary: { paddingHorizontal: space.xs },
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: palette.card },
  bar: { height: '100%', borderRadius: 3, backgroundColor: palette.accent },
}));
