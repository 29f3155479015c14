import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/src/infrastructure/localization/locale';
import { usePalette, useScheme } from '@/src/infrastructure/theme/theme';
import { radius, space, typeScale } from '@/src/infrastructure/theme/tokens';
import { isCalendarDate } from '@/src/utils/calendar';

import { AppText } from '../AppText';
import type { MomentControlProps } from './MomentControl';

/** The browser writes dates in its own order, so the app's spelling covers its input until the user types. */
export function MomentControl({
  mode,
  label,
  value,
  onChange,
  onFocus,
  invalid,
}: MomentControlProps): ReactElement {
  const { t, formatDate } = useLocale();
  const palette = usePalette();
  const [typing, setTyping] = useState(false);
  const covered = mode === 'date' && !typing && (value === '' || isCalendarDate(value));

  return (
    <View>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        // Without a limit, browsers take years of six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => covered && event.currentTarget.showPicker()}
        onKeyDown={() => setTyping(true)}
        onFocus={onFocus}
        onBlur={() => setTyping(false)}
        className={covered ? 'covered-date' : undefined}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 54,
          padding: `${space.md}px ${space.lg}px`,
          border: `1px solid ${invalid ? palette.danger : palette.inputBorder}`,
          borderRadius: radius.control,
          background: palette.input,
          color: covered ? 'transparent' : palette.text,
          colorScheme: useScheme(),
          fontFamily: typeScale.body.fontFamily,
          fontSize: '1rem',
        }}
      />
      {covered && (
        <View aria-hidden style={styles.cover}>
          <AppText color={value ? 'text' : 'muted'} numberOfLines={1}>
            {value ? formatDate(value) : t('common.chooseDate')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFillObject,
    left: space.lg,
    right: 36,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
