import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/src/infrastructure/localization/locale';
import { usePalette } from '@/src/infrastructure/theme/theme';
import { radius, space, tones, type Tone } from '@/src/infrastructure/theme/tokens';
import type { FailureCode } from '@/src/utils/failure';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
};

type Props = { text: string; tone?: Tone; icon?: IconName; children?: ReactNode };

/** A message in the flow of a screen. Buttons or details go in `children`. */
export function Notice({ text, tone = 'info', icon = ICONS[tone], children }: Props): ReactElement {
  const { color, ground } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: usePalette()[ground] }]}>
      <View style={styles.message}>
        <Icon name={icon} size={20} color={color} />
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function FailureNotice({ code }: { code: FailureCode | null }): ReactElement | null {
  const { t } = useLocale();
  return code && <Notice tone="danger" text={t(`failures.${code}`)} />;
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.control },
  message: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
