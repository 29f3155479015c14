import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { askUser } from '@/components/askUser';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { Sheet } from '@/components/Sheet';
import { useLocale } from '@/src/infrastructure/localization/locale';
import type { ReceiptItem } from '@/src/utils/receiptParts';

import { amountText, itemFormSchema, type ItemTexts } from '../../../domain/receiptForm';
import { problemText } from './fieldLabels';

type Props = {
  /** Left out for a new one. */
  item?: ReceiptItem;
  currency: string;
  /** Null removes it. */
  onPut: (item: ReceiptItem | null) => void;
  onClose: () => void;
};

const LIMITS_OF = {
  name: 'product',
  amount: 'amount',
  serial: 'serial',
  warrantyMonths: 'mfrWarrantyMonths',
};

export function ItemSheet({ item, currency, onPut, onClose }: Props): ReactElement {
  const { t, language } = useLocale();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema(currency)),
    defaultValues: {
      name: item?.name ?? '',
      amount: typeof item?.amount === 'number' ? amountText(item.amount, currency, language) : '',
      serial: item?.serial ?? '',
      warrantyMonths: String(item?.warrantyMonths ?? ''),
    },
  });
  const { isDirty } = formState;

  function put(changed: ReceiptItem | null): void {
    onPut(changed);
    onClose();
  }

  async function close(): Promise<void> {
    const choices = [
      { answer: 'discard', label: t('common.discard'), kind: 'danger' as const },
      { answer: 'keep', label: t('review.discard.keep'), kind: 'tinted' as const },
    ];
    if (!isDirty || (await askUser({ title: t('review.discard.editTitle'), choices })) === 'discard')
      onClose();
  }

  const input = (name: keyof ItemTexts, props: Partial<TextFieldProps> = {}): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <TextField
          ref={ref}
          label={t(`review.items.${name}`)}
          value={value}
          onChangeText={onChange}
          error={problemText(t, error?.message, LIMITS_OF[name])}
          autoComplete="off"
          {...props}
        />
      )}
    />
  );
  return (
    <Sheet title={t(item ? 'review.items.edit' : 'review.items.add')} onClose={() => void close()}>
      {input('name')}
      {input('amount', { inputMode: 'decimal' })}
      {input('serial', { autoCapitalize: 'characters', autoCorrect: false })}
      {input('warrantyMonths', { inputMode: 'numeric', hint: t('review.items.warrantyHint') })}
      <ActionButton label={t('common.done')} onPress={() => void handleSubmit((valid) => put(valid))()} />
      {item && (
        <ActionButton
          kind="danger"
          icon="delete-outline"
          label={t('review.items.remove')}
          onPress={() => put(null)}
        />
      )}
    </Sheet>
  );
}
