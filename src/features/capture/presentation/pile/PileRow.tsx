import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius } from '@/src/infrastructure/theme/tokens';

import { countLeft } from '../../domain/queue';
import { useQueueQuery } from './pileQueries';

/** The way back to a pile that is not done. Nothing without one. */
export function PileRow({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const { data: queue } = useQueueQuery('row');
  const count = queue ? countLeft(queue) : 0;
  if (count === 0) return null;
  return (
    <View style={styles.row}>
      <Row
        icon="layers"
        title={t('capture.pile.waiting', { count })}
        description={t('capture.pile.waitingText')}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { borderRadius: radius.control, backgroundColor: palette.accentTint },
}));
