import type { ReactElement } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';

import { Pill } from '@/components/Pill';
import { useLocale } from '@/src/infrastructure/localization/locale';
import type { TextKey } from '@/src/infrastructure/localization/texts';

import { FIELD_LIMITS, type FieldName, type FieldProblem } from '../../../domain/receiptForm';
import type { DraftForm } from '../../useDraftForm';
import type { Offer } from './ChipRow';

export const FIELD_LABELS: Record<FieldName, TextKey> = {
  merchant: 'review.fields.merchant',
  purchaseDate: 'receipts.facts.purchaseDate',
  amount: 'receipts.facts.amount',
  currency: 'review.fields.currency',
  product: 'receipts.facts.product',
  returnDays: 'review.fields.returnDays',
  mfrWarrantyMonths: 'review.fields.mfrWarrantyMonths',
  categoryId: 'receipts.facts.category',
  orderNumber: 'receipts.facts.orderNumber',
  orderUrl: 'review.fields.orderUrl',
  notes: 'receipts.facts.notes',
};

interface DraftField {
  /** For any field of the form kit. */
  props: { label: string; value: string; mark?: ReactElement; error?: string; onFocus: () => void };
  /** Lets the form put the cursor into the first field with an error. */
  inputRef: RefCallBack;
  /** What else the pages may say, as chips. */
  offers: Offer[];
}

export function useDraftField({ draft, form, enter, setFocused }: DraftForm, name: FieldName): DraftField {
  const { t, formatDate } = useLocale();
  const {
    field: { value, ref },
    fieldState,
  } = useController({ control: form.control, name });
  const evidence = draft.evidence[name];
  const problem = fieldState.error?.message as FieldProblem | undefined;
  const limit = (FIELD_LIMITS as Partial<Record<FieldName, number>>)[name] ?? '';

  const isAsRead = evidence?.detected === value && !draft.decided.includes(name);
  const mark = evidence?.doubtful ? (
    <Pill tone="warning" icon="help-outline" text={t('review.checkThis')} />
  ) : (
    <Pill tone="info" text={t('review.detected')} />
  );

  return {
    props: {
      label: t(FIELD_LABELS[name]),
      value,
      mark: isAsRead ? mark : undefined,
      error: problem && t(`review.problems.${problem}`, { limit }),
      onFocus: () => setFocused(name),
    },
    inputRef: ref,
    offers: (evidence?.offers ?? [])
      .filter((text) => text !== value)
      .map((text) => ({
        label: name === 'purchaseDate' ? formatDate(text) : text,
        take: () => enter(name, text),
      })),
  };
}
