import type { ReactElement } from 'react';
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
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    color: palette.text,
  },
}));
