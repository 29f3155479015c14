import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Receipt } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';
import type { CalendarDate } from '@/src/utils/calendar';
import { LANGUAGE_NAMES, LANGUAGES } from '@/src/utils/language';

import { CLAIM_KINDS, deadlinesFor, type Claim, type ClaimKind } from '../../domain/claim';

type Props = { receipt: Receipt; claim: Claim; today: CalendarDate; onChange: (claim: Claim) => void };

function KindCard({ kind, receipt, claim, today, onChange }: Props & { kind: ClaimKind }): ReactElement {
  const { t, formatDate } = useLocale();
  const styles = useStyles();
  const [last] = deadlinesFor(receipt, { ...claim, kind });
  const isOpen = last !== undefined && last.date >= today;
  const isChosen = claim.kind === kind;
  const title = t(`claims.kinds.${kind}`);
  const state = last
    ? t(isOpen ? 'claims.until' : 'claims.ended', { date: formatDate(last.date) })
    : t('claims.noDeadline');
  return (
    <Touchable
      role="radio"
      label={`${title}, ${state}`}
      aria-checked={isChosen}
      onPress={() => onChange({ ...claim, kind })}
      style={[styles.kind, isChosen && styles.chosen]}
    >
      <Icon
        name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isChosen ? 'primary' : 'muted'}
      />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color={isOpen ? 'muted' : 'warning'}>
          {state}
        </AppText>
      </View>
    </Touchable>
  );
}

/** What is claimed, for which item, and in which language. */
export function ClaimChoices(props: Props): ReactElement {
  const { receipt, claim, onChange } = props;
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <>
      <View role="radiogroup" aria-label={t('claims.reason')} style={styles.kinds}>
        {CLAIM_KINDS.map((kind) => (
          <KindCard key={kind} kind={kind} {...props} />
        ))}
      </View>
      {receipt.items.length > 1 && (
        <ChoiceField<Claim['item']>
          label={t('claims.item')}
          choices={[
            { value: null, label: t('claims.wholePurchase') },
            ...receipt.items.map(({ name }, index) => ({ value: index, label: name })),
          ]}
          value={claim.item}
          onChange={(item) => onChange({ ...claim, item })}
        />
      )}
      <ChoiceField
        label={t('claims.language')}
        choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={claim.language}
        onChange={(language) => onChange({ ...claim, language })}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  kinds: { gap: space.sm },
  kind: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.primary },
  texts: { flex: 1 },
}));
