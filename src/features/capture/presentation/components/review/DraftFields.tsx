import { useState, type ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { MomentField } from '@/components/form/MomentField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { useCategories } from '@/src/features/categories/presentation/useCategories';
import { proposeForName } from '@/src/features/merchants/data/merchantMatching';
import { useMerchantSuggestions } from '@/src/features/merchants/presentation/useMerchantSuggestions';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { today } from '@/src/utils/calendar';

import { withMerchantHabits } from '../../../domain/autofill';
import type { FieldName } from '../../../domain/receiptForm';
import type { DraftForm } from '../../useDraftForm';
import { ChipRow, type Offer } from './ChipRow';
import { useDraftField } from './useDraftField';

type Props = { editor: DraftForm };

type TextProps = Props & Omit<TextFieldProps, 'label'> & { name: FieldName };

export function DraftTextField({ editor, name, ...input }: TextProps): ReactElement {
  const { props, inputRef, offers } = useDraftField(editor, name);
  return (
    <TextField
      ref={inputRef}
      autoComplete="off"
      onChangeText={(text) => editor.enter(name, text)}
      below={<ChipRow offers={offers} />}
      {...props}
      {...input}
    />
  );
}

export function MerchantField({ editor }: Props): ReactElement {
  const { props, offers } = useDraftField(editor, 'merchant');
  const [typing, setTyping] = useState(false);
  const saved = useMerchantSuggestions(props.value);

  function type(text: string): void {
    setTyping(true);
    editor.enter('merchant', text);
  }

  function pick(name: string): void {
    setTyping(false);
    editor.enter('merchant', name);
    editor.revise(async (draft, db) => {
      const merchant = await proposeForName(db, name);
      return merchant ? withMerchantHabits(draft, merchant) : draft;
    });
  }

  const suggestions = (typing ? saved : []).map((name): Offer => ({
    label: name,
    icon: 'storefront',
    take: () => pick(name),
  }));
  const readings = offers.map(({ label }): Offer => ({ label, take: () => pick(label) }));
  return (
    <DraftTextField
      editor={editor}
      name="merchant"
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={type}
      below={<ChipRow offers={suggestions.length > 0 ? suggestions : readings} />}
    />
  );
}

export function PurchaseDateField({ editor }: Props): ReactElement {
  const { t } = useLocale();
  const { props, offers } = useDraftField(editor, 'purchaseDate');
  const change = (date: string): void => editor.enter('purchaseDate', date);
  const todayOffer: Offer = { label: t('review.today'), icon: 'today', take: () => change(today()) };
  return (
    <MomentField
      mode="date"
      onChange={change}
      below={<ChipRow offers={props.value === '' ? [todayOffer, ...offers] : offers} />}
      {...props}
    />
  );
}

export function CategoryField({ editor }: Props): ReactElement {
  const { t } = useLocale();
  const { label, value } = useDraftField(editor, 'categoryId').props;
  const categories = useCategories().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChoiceField
      label={label}
      choices={[{ value: '', label: t('review.fields.noCategory') }, ...categories]}
      // A category that has been deleted counts as none.
      value={categories.some((category) => category.value === value) ? value : ''}
      onChange={(id) => editor.enter('categoryId', id)}
    />
  );
}
