import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { FailureNotice } from '@/components/Notice';
import { openOutside } from '@/components/openOutside';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { space } from '@/src/infrastructure/theme/tokens';

import { MAP_SEARCH } from '../../data/systemMap';
import { callLink, mailLink, mapLink } from '../../domain/contactLinks';
import type { ContactField } from '../../domain/merchant';
import { parseWebAddress } from '@/src/shops/webAddress';
import { mailAbout } from '../mailAbout';
import type { MerchantPage } from '../merchantQueries';
import { WriteSheet } from './WriteSheet';

const ACTIONS: { field: ContactField; icon: IconName; linkTo: (value: string) => string }[] = [
  { field: 'phone', icon: 'call', linkTo: callLink },
  { field: 'email', icon: 'mail', linkTo: mailLink },
  { field: 'address', icon: 'place', linkTo: (address) => mapLink(MAP_SEARCH, address) },
  { field: 'website', icon: 'language', linkTo: (website) => parseWebAddress(website)?.url ?? '' },
];

/** Call, Write, Open map and Website, each only where its field is filled. */
export function ContactActions({
  merchant,
  receipts,
}: Pick<MerchantPage, 'merchant' | 'receipts'>): ReactElement | null {
  const locale = useLocale();
  const styles = useStyles();
  const { run, failure } = useAction();
  const [writingTo, setWritingTo] = useState<string | null>(null);

  function write(email: string, receiptId?: string): void {
    setWritingTo(null);
    void run(async () =>
      openOutside(mailLink(email, receiptId ? await mailAbout(receiptId, locale) : undefined), email),
    );
  }

  const buttons = ACTIONS.flatMap(({ field, icon, linkTo }) => {
    const value = merchant[field];
    if (!value) return [];
    const label = locale.t(`merchants.actions.${field}`);
    const asksFirst = field === 'email' && receipts.length > 0;
    return (
      <TouchableCard
        key={field}
        label={label}
        onPress={() => (asksFirst ? setWritingTo(value) : run(() => openOutside(linkTo(value), value)))}
        style={styles.action}
      >
        <Icon name={icon} />
        <AppText variant="small" color="primary" centered>
          {label}
        </AppText>
      </TouchableCard>
    );
  });
  if (buttons.length === 0) return null;

  return (
    <>
      <View style={styles.actions}>{buttons}</View>
      <FailureNotice code={failure} />
      {writingTo && (
        <WriteSheet
          receipts={receipts}
          onChoose={(receiptId) => write(writingTo, receiptId)}
          onClose={() => setWritingTo(null)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // Equal widths while they fit; with large text they move to a second row.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderColor: palette.primaryTint,
    backgroundColor: palette.primaryTint,
    boxShadow: 'none',
  },
}));
