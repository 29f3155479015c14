import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Touchable } from '@/components/Touchable';
import type { ShownPage } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { space } from '@/src/infrastructure/theme/tokens';

import { PageThumbnail } from '../pages/PageThumbnail';

type Props = {
  ready: boolean;
  busy: boolean;
  /** The latest of several shots. With it comes the button that ends the series. */
  lastPage?: ShownPage;
  onShoot: () => void;
  onDone: () => void;
};

export function ShutterBar({ ready, busy, lastPage, onShoot, onDone }: Props): ReactElement {
  const { t } = useLocale();
  const { stage } = usePalette();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{lastPage && <PageThumbnail page={lastPage} width={48} height={60} />}</View>
      <Touchable
        label={t('capture.camera.shutter')}
        disabled={!ready || busy}
        onPress={onShoot}
        style={styles.ring}
      >
        <View style={styles.shutter}>{busy && <ActivityIndicator aria-hidden color={stage} />}</View>
      </Touchable>
      <View style={styles.side}>
        {lastPage && <ActionButton kind="tinted" label={t('common.done')} disabled={busy} onPress={onDone} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.lg },
  side: { flex: 1, alignItems: 'center' },
  ring: { padding: space.xs, borderRadius: 40, borderWidth: 4, borderColor: palette.onStage },
  shutter: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 30,
    backgroundColor: palette.onStage,
  },
}));
