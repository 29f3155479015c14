import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row, RowGroup } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { CONTACT_FIELDS } from '../../domain/merchant';
import type { ReadDetail } from '../../domain/pageDetails';
import type { MerchantPage } from '../merchantQueries';

const CONFIRMATION_MS = 2000;

function SourceLink({ label, source }: { label: string; source: ReadDetail }): ReactElement {
  const { t, formatDate } = useLocale();
  const text = t('merchants.page.source', { date: formatDate(source.purchaseDate) });
  return (
    <Touchable
      role="link"
      label={`${label}, ${text}`}
      onPress={() => router.push({ pathname: '/receipt', params: { id: source.receiptId } })}
      style={styles.source}
    >
      <AppText variant="caption" color="primary" style={styles.sourceText}>
        {text}
      </AppText>
    </Touchable>
  );
}

type LineProps = { label: string; value: string; source?: ReadDetail };

function ContactLine({ label, value, source }: LineProps): ReactElement {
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
        {source && <SourceLink label={label} source={source} />}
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
  page: { merchant, stored, read },
  onEdit,
}: {
  page: MerchantPage;
  onEdit: () => void;
}): ReactElement {
  const { t } = useLocale();
  const lines = CONTACT_FIELDS.flatMap((field) => {
    const value = merchant[field];
    const source = stored[field] === null ? read[field] : undefined;
    return value ? (
      <ContactLine key={field} label={t(`merchants.fields.${field}`)} value={value} source={source} />
    ) : (
      []
    );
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
  // The target keeps its height without pushing the lines apart.
  source: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
  sourceText: { textDecorationLine: 'underline' },
});
