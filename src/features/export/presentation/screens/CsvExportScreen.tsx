import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { MomentField } from '@/components/form/MomentField';
import { FailureNotice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { ScreenScroll, TabScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useToday } from '@/components/useToday';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';
import { space } from '@/src/infrastructure/theme/tokens';

import { ALL_DATES, countReceiptsIn, shareCsv, type DateRange } from '../../data/exportReceipts';

const { useExportCountQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    exportCount: build.query<number, DateRange>({
      query: (range) => () => readDb((db) => countReceiptsIn(db, range)),
      providesTags: ['receipts'],
    }),
  }),
});

const wholeYear = (year: number): DateRange => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** `children` follow the CSV. */
export function CsvExportScreen({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useLocale();
  const [range, setRange] = useState(ALL_DATES);
  const { run, busy, failure } = useAction();
  const { data: count } = useExportCountQuery(range, { skip: !useIsFocused() });

  const year = Number(useToday().slice(0, 4));
  const presets = [
    { label: t('exporting.all'), ...ALL_DATES },
    { label: String(year), ...wholeYear(year) },
    { label: String(year - 1), ...wholeYear(year - 1) },
  ];
  const reversed = range.to !== '' && range.to < range.from;
  const nothing = range.from || range.to ? t('exporting.noneInRange') : t('exporting.none');

  return (
    <TabScreen title={t('tabs.export')}>
      <ScreenScroll>
        <Card style={styles.range}>
          <AppText role="heading" aria-level={2} variant="strong">
            {t('exporting.range')}
          </AppText>
          <View style={styles.presets}>
            {presets.map(({ label, from, to }) => (
              <Chip
                key={label}
                label={label}
                selected={from === range.from && to === range.to}
                onPress={() => setRange({ from, to })}
              />
            ))}
          </View>
          <MomentField
            mode="date"
            label={t('exporting.from')}
            value={range.from}
            onChange={(from) => setRange({ ...range, from })}
          />
          <MomentField
            mode="date"
            label={t('exporting.to')}
            value={range.to}
            error={reversed ? t('exporting.reversed') : undefined}
            onChange={(to) => setRange({ ...range, to })}
          />
        </Card>
        {count !== undefined && !reversed && (
          <RowGroup>
            <Row
              icon="table-chart"
              title={count === 0 ? nothing : t('exporting.count', { count })}
              description={t('exporting.contents')}
            />
          </RowGroup>
        )}
        <FailureNotice code={failure} />
        <ActionButton
          icon="ios-share"
          label={t('exporting.create')}
          busy={busy}
          disabled={reversed || count === 0}
          onPress={() => run(() => shareCsv(range, t))}
        />
        {children}
      </ScreenScroll>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  range: { gap: space.md },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.xs },
});
