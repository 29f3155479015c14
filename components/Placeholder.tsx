import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocale } from '@/src/infrastructure/localization/locale';
import { usePalette } from '@/src/infrastructure/theme/theme';
import { space } from '@/src/infrastructure/theme/tokens';
import type { FailureCode } from '@/src/utils/failure';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

// What a screen shows in place of its content: empty, loading or failed.

type EmptyProps = { icon: IconName; title: string; text?: string; children?: ReactNode };

export function EmptyPlaceholder({ icon, title, text, children }: EmptyProps): ReactElement {
  return (
    <View style={styles.centre}>
      <IconTile icon={icon} side={80} />
      <AppText variant="section" centered style={styles.text}>
        {title}
      </AppText>
      {text && (
        <AppText color="muted" centered style={styles.text}>
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function LoadingPlaceholder(): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={usePalette().accent} />
    </View>
  );
}

export function FailurePlaceholder({
  code,
  onRetry,
}: {
  code: FailureCode;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyPlaceholder icon="error-outline" title={t(`failures.${code}`)}>
      {onRetry && <ActionButton label={t('common.retry')} onPress={() => onRetry()} />}
    </EmptyPlaceholder>
  );
}

type PendingQuery = { data?: unknown; error?: FailureCode | object; refetch: () => unknown };

/** For a query that has nothing to show yet. `data: null` means that the record does not exist. */
export function QueryPlaceholder({ query }: { query: PendingQuery }): ReactElement {
  if (query.error) {
    const code = typeof query.error === 'string' ? query.error : 'unexpected';
    return <FailurePlaceholder code={code} onRetry={query.refetch} />;
  }
  return query.data === null ? <FailurePlaceholder code="not-found" /> : <LoadingPlaceholder />;
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  text: { maxWidth: '100%' },
});
