import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CONTACT_FIELDS, type MerchantContact } from '@/src/features/merchants/domain/merchant';
import { contactFor } from '@/src/features/merchants/domain/evidence';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { withSellerDetailToggled } from '../../../domain/draft';
import type { DraftForm } from '../../useDraftForm';
import { CheckRow } from './CheckRow';
import { SectionHeading } from './SectionHeading';

type Props = { editor: DraftForm; merchant: MerchantContact | null };

/** The seller's details that saving will put into the merchant's empty contact fields. */
export function SellerSection({ editor: { draft, revise }, merchant }: Props): ReactElement | null {
  const { t } = useLocale();
  const { printedName, seller, texts } = draft;
  const contact = contactFor({ printedName, seller, url: texts.orderUrl }, texts.merchant);
  const details = CONTACT_FIELDS.filter((detail) => contact[detail] && !merchant?.[detail]);
  if (details.length === 0 || texts.merchant.trim() === '') return null;
  return (
    <>
      <SectionHeading text={t('review.seller.title')} />
      <Card style={styles.card}>
        {details.map((detail) => (
          <CheckRow
            key={detail}
            name={t(`review.seller.${detail}`)}
            value={contact[detail] ?? ''}
            checked={!draft.sellerLeftOut.includes(detail)}
            onToggle={() => revise((stored) => withSellerDetailToggled(stored, detail))}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
