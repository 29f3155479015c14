import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { EmptyPlaceholder } from '@/components/Placeholder';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';

/** Takes the place of what failed to render. It needs no provider, so it can stand in for the whole app. */
export function CrashScreen({ retry, onLeave }: { retry: () => void; onLeave?: () => void }): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyPlaceholder icon="error-outline" title={t('common.crashed')} text={t('common.crashedText')}>
        {onLeave && <ActionButton label={t('common.toReceipts')} onPress={() => onLeave()} />}
        <ActionButton
          kind={onLeave ? 'tinted' : 'primary'}
          label={t('common.retry')}
          onPress={() => retry()}
        />
      </EmptyPlaceholder>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { backgroundColor: palette.background },
  content: { flexGrow: 1 },
}));
