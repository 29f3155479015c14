import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row, RowGroup } from '@/components/Row';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { CONTACT_FIELDS, type MerchantContact } from '../../domain/merchant';

const CONFIRMATION_MS = 2000;

function ContactLine({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useLocale();
  const [isCopied, setCopied] = useState(false);
  useEffect(() => {
    if (!isCopied) return undefined;
    AccessibilityInfo.announceForAccessibility(t('merchants.page.copied'));
    const timer = setTimeout(() => setCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied, t]);

  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </View>
      <IconButton
        icon={isCopied ? 'check' : 'content-copy'}
        color={isCopied ? 'success' : 'muted'}
        label={isCopied ? t('merchants.page.copied') : t('merchants.page.copy', { value })}
        onPress={() => setStringAsync(value).then(setCopied, console.warn)}
      />
    </View>
  );
}

export function ContactDetails({
  contact,
  onEdit,
}: {
  contact: MerchantContact;
  onEdit: () => void;
}): ReactElement {
  const { t } = useLocale();
  const lines = CONTACT_FIELDS.flatMap((field) => {
    const value = contact[field];
    return value ? <ContactLine key={field} label={t(`merchants.fields.${field}`)} value={value} /> : [];
  });
  return (
    <RowGroup heading={t('merchants.page.contact')}>
      {lines.length > 0 ? (
        lines
      ) : (
        <Row
          icon="add"
          title={t('merchants.page.addContact')}
          description={t('merchants.page.addContactText')}
          onPress={onEdit}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  texts: { flex: 1 },
});
