import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';

type Props = { enabled: boolean; onChange: (enabled: boolean) => void };

/** The whole row is the switch: the system's own is smaller than a thumb, above all in a browser. */
export function SyncSwitchRow({ enabled, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, enabled && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={enabled}
      label={t('sync.switch')}
      onPress={() => onChange(!enabled)}
    >
      <Row icon="cloud-sync" title={t('sync.switch')} trailing={toggle} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: palette.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: palette.onPrimary },
}));
