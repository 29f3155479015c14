import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { tickingDetail } from '../../../domain/form/choices';
import { CheckRow } from './CheckRow';
import { CheckMark } from './OriginMark';
import { SectionHeading } from './SectionHeading';
import type { Review } from './useReviewForm';

/** What the receipt says about its seller. The ticked details reach the merchant's page and a claim. */
export function SellerSection({ review: { form, choose } }: { review: Review }): ReactElement | null {
  const { t } = useLocale();
  const { details } = form.seller;
  if (details.length === 0) return null;
  return (
    <>
      <SectionHeading text={t('review.seller.title')} />
      <Card style={styles.card}>
        {details.map(({ name, value, ticked, doubtful }) => (
          <CheckRow
            key={name}
            name={t(`review.seller.${name}`)}
            value={value}
            mark={doubtful && !ticked && <CheckMark />}
            checked={ticked}
            strikes={!doubtful}
            onToggle={() => choose(tickingDetail(name, !ticked))}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
