import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { MomentField } from '@/components/form/MomentField';
import { useCategories } from '@/src/features/categories/presentation';
import { useMerchantSuggestions } from '@/src/features/merchants/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { marketplaceSaleOf } from '@/src/shops/marketplaceSale';
import { today } from '@/src/utils/calendar';

import { correctingOthers, entering } from '../../../domain/form/choices';
import { useMisnamedQuery } from '../../draftQueries';
import { CheckRow } from './CheckRow';
import type { Offer } from './ChipRow';
import { DraftField, DraftTextField } from './DraftField';
import type { Review } from './useReviewForm';

type Props = { review: Review };

const MAX_ITEM_CHIPS = 12;

export function MerchantField({ review }: Props): ReactElement {
  const { draft, form, choose } = review;
  const { merchant } = form.texts;
  const { t } = useLocale();
  const saved = useMerchantSuggestions(merchant);
  const misnamed = useMisnamedQuery(draft.id).data;
  const sale = marketplaceSaleOf({
    merchantName: merchant.trim(),
    seller: { ...form.seller, details: {} },
    orderUrl: form.texts.orderUrl,
  });
  const isOpen = 'merchant' in draft.input.typed && !saved.includes(merchant);
  const suggestions = (isOpen ? saved : []).map((name): Offer => ({
    label: name,
    icon: 'storefront',
    take: () => choose(entering('merchant', name)),
  }));
  return (
    <DraftTextField
      review={review}
      name="merchant"
      autoCapitalize="words"
      autoCorrect={false}
      moreOffers={suggestions}
      hint={sale ? t('merchants.soldBy', { ...sale }) : undefined}
      below={
        misnamed && (
          <CheckRow
            name={t('review.correctOthers', { count: misnamed.receiptIds.length })}
            value={misnamed.name}
            checked={Boolean(draft.input.correctsOthers)}
            strikes={false}
            onToggle={() => choose(correctingOthers(!draft.input.correctsOthers))}
          />
        )
      }
    />
  );
}

export function PurchaseDateField({ review }: Props): ReactElement {
  const { t } = useLocale();
  const todayOffer: Offer = {
    label: t('review.today'),
    icon: 'today',
    take: () => review.choose(entering('purchaseDate', today())),
  };
  return (
    <DraftField
      review={review}
      name="purchaseDate"
      moreOffers={review.form.texts.purchaseDate === '' ? [todayOffer] : []}
    >
      {(control) => <MomentField mode="date" {...control} />}
    </DraftField>
  );
}

/** The other items are chips, the dearest first. */
export function ProductField({ review }: Props): ReactElement {
  const { items, texts } = review.form;
  const byPrice = [...items].sort((a, b) => (b.amount ?? 0) - (a.amount ?? 0));
  const names = [...new Set(byPrice.map(({ name }) => name))].filter((name) => name !== texts.product);
  const offers = names.slice(0, MAX_ITEM_CHIPS).map((name): Offer => ({
    label: name,
    take: () => review.choose(entering('product', name)),
  }));
  return <DraftTextField review={review} name="product" moreOffers={offers} />;
}

export function CategoryField({ review }: Props): ReactElement {
  const { t } = useLocale();
  const categories = useCategories().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <DraftField review={review} name="categoryId">
      {({ value, onFocus: _onFocus, ...control }) => (
        <ChoiceField
          choices={[{ value: '', label: t('review.fields.noCategory') }, ...categories]}
          // A category that has been deleted counts as none.
          value={categories.some((category) => category.value === value) ? value : ''}
          {...control}
        />
      )}
    </DraftField>
  );
}
