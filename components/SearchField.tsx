import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useLocale } from '@/src/infrastructure/localization/locale';
import { scaledType } from '@/src/infrastructure/theme/scaledType';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = { label: string; value: string; onChange: (text: string) => void };

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[scaledType.body, styles.input]}
      />
      {value !== '' && (
        <IconButton icon="close" color="muted" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.input,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.xs,
    color: palette.text,
    // The whole field shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
