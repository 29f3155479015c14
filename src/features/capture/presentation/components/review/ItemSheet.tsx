import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { Sheet, type CloseSheet } from '@/components/Sheet';
import { useLocale } from '@/src/infrastructure/localization/locale';
import type { ReceiptItem } from '@/src/utils/receiptParts';

import { amountText, itemFormSchema, type ItemTexts } from '../../../domain/receiptForm';
import { confirmDiscardingChanges } from '../../confirmDiscard';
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

export function ItemSheet({ item: opened, currency, onPut, onClose }: Props): ReactElement {
  // It stays the same while the sheet slides away.
  const [item] = useState(opened);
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

  const isSettled = useRef(false);
  const [openings, setOpenings] = useState(0);

  function put(changed: ReceiptItem | null, close: CloseSheet): void {
    if (isSettled.current) return;
    isSettled.current = true;
    onPut(changed);
    close();
  }

  // A drag or a tap beside it closes a sheet unasked, so it comes back if the changes are to be kept.
  async function closed(): Promise<void> {
    if (isSettled.current || !isDirty || (await confirmDiscardingChanges())) onClose();
    else setOpenings(openings + 1);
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
    <Sheet
      key={openings}
      title={t(item ? 'review.items.edit' : 'review.items.add')}
      onClose={() => void closed()}
    >
      {(close) => (
        <>
          {input('name')}
          {input('amount', { inputMode: 'decimal' })}
          {input('serial', { autoCapitalize: 'characters', autoCorrect: false })}
          {input('warrantyMonths', { inputMode: 'numeric', hint: t('review.items.warrantyHint') })}
          <ActionButton
            label={t('common.done')}
            onPress={() => void handleSubmit((valid) => put(valid, close))()}
          />
          {item && (
            <ActionButton
              kind="danger"
              icon="delete-outline"
              label={t('review.items.remove')}
              onPress={() => put(null, close)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
