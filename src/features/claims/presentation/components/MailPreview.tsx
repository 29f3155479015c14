import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FailureNotice } from '@/components/Notice';
import { RowGroup } from '@/components/Row';
import { useAction } from '@/components/useAction';
import type { SellerContact } from '@/src/features/merchants/data';
import type { MailDraft } from '@/src/features/merchants/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { Original } from '../../data/originals';
import { OriginalRow } from './OriginalRow';

type Props = { seller: SellerContact; mail: MailDraft; originals: Original[] };

/** The mail as it will be handed over. Its text can be copied, for a shop that has only a contact form. */
export function MailPreview({ seller, mail, originals }: Props): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useAction();
  const [copied, setCopied] = useState<string | null>(null);
  const text = `${mail.subject}\n\n${mail.body}`;
  const copy = async (): Promise<void> => setCopied((await setStringAsync(text)) ? text : null);

  return (
    <>
      <RowGroup heading={t('claims.preview')}>
        <View style={styles.part}>
          <AppText variant="caption" color="muted">
            {seller.name
              ? t('merchants.mail.line', { label: t('claims.to'), value: seller.name })
              : t('claims.to')}
          </AppText>
          <AppText selectable color={seller.email ? 'text' : 'warning'}>
            {seller.email ?? t('claims.noAddress')}
          </AppText>
        </View>
        <View style={[styles.part, styles.letter]}>
          <AppText selectable variant="strong">
            {mail.subject}
          </AppText>
          <AppText selectable>{mail.body}</AppText>
        </View>
        {originals.map((original) => (
          <OriginalRow key={original.file.id} original={original} title={original.name} run={run} />
        ))}
      </RowGroup>
      <FailureNotice code={failure} />
      <ActionButton
        kind="tinted"
        icon={copied === text ? 'check' : 'content-copy'}
        label={t(copied === text ? 'merchants.page.copied' : 'claims.copy')}
        onPress={() => run(copy)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: space.md, paddingHorizontal: space.lg },
  letter: { gap: space.md },
});
