import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { useLocale } from '@/src/infrastructure/localization/locale';
import type { Origin } from '@/src/utils/receiptParts';

import type { FieldName } from '../../../domain/receiptForm';
import type { Review } from './useReviewForm';

const ICONS: Partial<Record<Origin, IconName>> = { read: 'check', habit: 'history' };

export function CheckMark(): ReactElement {
  return <Pill tone="warning" icon="help-outline" text={useLocale().t('review.checkThis')} />;
}

/** Where a field's value comes from. Only a doubt is loud. */
export function OriginMark({ review, name }: { review: Review; name: FieldName }): ReactElement | null {
  const { t } = useLocale();
  const { draft, form } = review;
  const { origin, text } = form.fields[name];
  if (form.toCheck.includes(name)) return <CheckMark />;
  // Where nothing was read, all is typed and saying so tells nothing.
  if (text === '' || (origin === 'typed' && !(draft.found && name in draft.input.typed))) return null;

  const icon = ICONS[origin];
  const color = origin === 'habit' ? 'primary' : 'muted';
  const isGuess = origin === 'default' && (name === 'categoryId' || name === 'merchant');
  return (
    <View style={styles.mark}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="small" color={color}>
        {t(`review.origins.${isGuess ? 'suggested' : origin}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
