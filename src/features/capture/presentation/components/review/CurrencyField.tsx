import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceRow } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { PickerOpener } from '@/components/form/PickerOpener';
import { SearchField } from '@/components/SearchField';
import { Sheet, type CloseSheet } from '@/components/Sheet';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { currencyChoices, namedCurrencies } from '../../../domain/currencyChoices';
import { useRecentCurrenciesQuery } from '../../draftQueries';
import { DraftField } from './DraftField';
import { SectionHeading } from './SectionHeading';
import type { Review } from './useReviewForm';

type SheetProps = { review: Review; onChoose: (code: string) => void; onClose: () => void };

function CurrencySheet({ review: { draft, form, context }, onChoose, onClose }: SheetProps): ReactElement {
  const { t, tag } = useLocale();
  const [search, setSearch] = useState('');
  const named = useMemo(() => namedCurrencies(tag), [tag]);
  const recent = useRecentCurrenciesQuery().data ?? [];
  const printed = (draft.found?.invoices ?? []).flatMap(({ fields: { currency } }) =>
    currency ? [currency.value, ...currency.runnersUp] : [],
  );
  const first = [form.texts.currency, ...printed, ...recent, context.defaults.currency];
  const { likely, others } = currencyChoices(named, first, search);

  const rows = (currencies: typeof named, close: CloseSheet): ReactElement[] =>
    currencies.map(({ code, name }) => (
      <ChoiceRow
        key={code}
        label={name ? `${code} · ${name}` : code}
        chosen={code === form.texts.currency}
        onPress={() => {
          onChoose(code);
          close();
        }}
      />
    ));
  return (
    <Sheet title={t('review.fields.currency')} onClose={onClose}>
      {(close) => (
        <>
          <SearchField label={t('review.currencies.search')} value={search} onChange={setSearch} />
          <View style={styles.list}>
            {rows(likely, close)}
            {search === '' && <SectionHeading text={t('review.currencies.all')} />}
            {rows(others, close)}
            {likely.length + others.length === 0 && (
              <AppText color="muted" aria-live="polite">
                {t('review.currencies.none')}
              </AppText>
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}

export function CurrencyField({ review }: { review: Review }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <DraftField review={review} name="currency">
      {({ value, onChange, onFocus: _onFocus, ...field }) => (
        <Field {...field}>
          <PickerOpener
            label={field.label}
            shown={value}
            icon="expand-more"
            invalid={Boolean(field.error)}
            onPress={() => setOpen(true)}
          />
          {open && <CurrencySheet review={review} onChoose={onChange} onClose={() => setOpen(false)} />}
        </Field>
      )}
    </DraftField>
  );
}

const styles = StyleSheet.create({ list: { minHeight: 220, gap: 4 } });
