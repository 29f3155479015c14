import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/Row';
import { ValueRow } from '@/components/ValueRow';
import { deadlinesOf, type Deadlines } from '@/src/features/reminders/domain/deadlines';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { valueOf } from '../../../domain/receiptForm';
import type { DraftForm } from '../../useDraftForm';
import { DraftTextField } from './DraftFields';

type Props = { editor: DraftForm; statutoryMonths: number };

/** The two periods, and the deadlines that follow from them as they are typed. */
export function TermsSection({ editor, statutoryMonths }: Props): ReactElement {
  const { t, formatDate } = useLocale();
  const [date, days, months] = useWatch({
    control: editor.form.control,
    name: ['purchaseDate', 'returnDays', 'mfrWarrantyMonths'],
  });
  const purchaseDate = valueOf('purchaseDate', date);
  const returnDays = valueOf('returnDays', days) ?? 0;
  const mfrWarrantyMonths = valueOf('mfrWarrantyMonths', months) ?? 0;

  function shown(deadline: keyof Deadlines): string {
    if (!purchaseDate) return t('review.ends.needsDate');
    const end = deadlinesOf({ purchaseDate, returnDays, mfrWarrantyMonths, statutoryMonths })[deadline];
    return end ? formatDate(end) : t('reminders.none');
  }

  return (
    <>
      <DraftTextField editor={editor} name="returnDays" inputMode="numeric" placeholder="0" />
      <DraftTextField editor={editor} name="mfrWarrantyMonths" inputMode="numeric" placeholder="0" />
      <RowGroup>
        <ValueRow label={t('reminders.ends.return')} value={shown('returnEnd')} />
        <ValueRow label={t('review.ends.statutory')} value={shown('statutoryEnd')} />
        {mfrWarrantyMonths > statutoryMonths && (
          <ValueRow label={t('reminders.ends.warranty')} value={shown('warrantyEnd')} />
        )}
      </RowGroup>
    </>
  );
}
