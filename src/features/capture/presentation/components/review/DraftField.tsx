import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { FieldProps } from '@/components/form/Field';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { confirming, entering } from '../../../domain/form/choices';
import type { FieldName } from '../../../domain/receiptForm';
import { ChipRow, type Offer } from './ChipRow';
import { FIELD_LABELS, problemText } from './fieldLabels';
import { OriginMark } from './OriginMark';
import type { Review } from './useReviewForm';

type Props = {
  review: Review;
  name: FieldName;
  /** Chips after those for what else the pages may say. */
  moreOffers?: Offer[];
  /** More help, under the chips. */
  below?: ReactNode;
};

type Control = FieldProps & { value: string; onChange: (text: string) => void; onFocus: () => void };

/** Gives a control of the form kit a field's text, origin, error and offers, and tints it while it needs checking. */
export function DraftField({
  review,
  name,
  moreOffers = [],
  below,
  children,
}: Props & { children: (control: Control) => ReactNode }): ReactElement {
  const { t, formatDate } = useLocale();
  const styles = useStyles();
  const { form, choose, validation, anchors } = review;
  const { error } = useController({ control: validation.control, name }).fieldState;
  const { text, offers } = form.fields[name];
  const needsCheck = form.toCheck.includes(name);
  const onChange = (entered: string): void => choose(entering(name, entered));

  function confirm(): void {
    choose(confirming(name));
    const next = form.toCheck.find((other) => other !== name);
    if (next) review.jumpTo(next);
  }

  const readings = offers.map((offer): Offer => ({
    label: name === 'purchaseDate' ? formatDate(offer) : offer,
    take: () => onChange(offer),
  }));
  const chips: Offer[] = [
    ...(needsCheck && (text !== '' || name === 'amount')
      ? [{ label: t('review.looksRight'), icon: 'check' as const, take: confirm }]
      : []),
    ...readings.filter(({ label }) => !moreOffers.some((offer) => offer.label === label)),
    ...moreOffers,
  ];
  return (
    <View
      ref={anchors.of(name)}
      collapsable={false}
      testID="field"
      style={[styles.field, needsCheck && styles.needsCheck]}
    >
      {children({
        label: t(FIELD_LABELS[name]),
        value: text,
        mark: <OriginMark review={review} name={name} />,
        error: problemText(t, error?.message, name),
        below: (
          <>
            <ChipRow offers={chips} />
            {below}
          </>
        ),
        onChange,
        onFocus: () => review.setFocused(name),
      })}
    </View>
  );
}

export function DraftTextField({
  review,
  name,
  moreOffers,
  below,
  ...input
}: Props & Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <DraftField review={review} name={name} moreOffers={moreOffers} below={below}>
      {({ onChange, ...control }) => (
        <TextField autoComplete="off" onChangeText={onChange} {...control} {...input} />
      )}
    </DraftField>
  );
}

const useStyles = themedStyles((palette) => ({
  // The tint reaches into the gaps around the field, so nothing moves when it goes.
  field: { margin: -6, padding: 6, borderRadius: radius.control + space.xs },
  needsCheck: { backgroundColor: palette.warningTint },
}));
