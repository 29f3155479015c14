import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { useMerchantRowsQuery } from '../merchantQueries';
import { ChooserSheet } from './ChooserSheet';

type Props = { merchantId: string; onChoose: (otherId: string) => void };

export function MergeChooser({ merchantId, onChoose }: Props): ReactElement | null {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const others = useMerchantRowsQuery().data?.filter(({ id }) => id !== merchantId) ?? [];
  if (others.length === 0) return null;
  return (
    <>
      <ActionButton
        kind="tinted"
        icon="merge"
        label={t('merchants.merge.action')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChooserSheet
          title={t('merchants.merge.title')}
          searchLabel={t('merchants.list.search')}
          options={others}
          rowOf={({ name, receiptCount }) => ({
            icon: 'storefront',
            title: name,
            description: t('merchants.receiptCount', { count: receiptCount }),
          })}
          onChoose={({ id }) => {
            setOpen(false);
            onChoose(id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
