import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { QueryPlaceholder } from '@/components/Placeholder';
import { TabScreen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { ReceiptFilter } from '../../domain/receiptFilter';
import { ListFilters } from '../components/list/ListFilters';
import { ReceiptRows, type ListExtras } from '../components/list/ReceiptRows';
import { useShelvesQuery } from '../listQueries';
import { useReceiptFilter, type Choose } from '../useReceiptFilter';
import { useReceiptWindow } from '../useReceiptWindow';

type ResultsProps = ListExtras & { filter: ReceiptFilter; choose: Choose };

const Results = memo(function Results({ filter, ...rest }: ResultsProps): ReactElement {
  const { query, answer, onTopRow } = useReceiptWindow(filter);
  const shelves = useShelvesQuery();
  if (!answer || query.error) return <QueryPlaceholder query={query} />;
  if (!shelves.data) return <QueryPlaceholder query={shelves} />;
  return <ReceiptRows {...rest} {...answer} onTopRow={onTopRow} hasArchive={shelves.data.archived} />;
});

export function ReceiptListScreen(extras: ListExtras): ReactElement {
  const { t } = useLocale();
  const { data: shelves } = useShelvesQuery();
  const hasReceipts = Boolean(shelves?.active || shelves?.archived);
  const { typed, categoryId, endingSoon, archiveView, filter, choose } = useReceiptFilter(!hasReceipts);

  return (
    <TabScreen
      title={t('tabs.receipts')}
      actions={
        hasReceipts && (
          <Chip
            icon="inventory-2"
            label={t('receipts.list.archiveView')}
            selected={archiveView}
            onPress={() => choose({ archiveView: !archiveView })}
          />
        )
      }
    >
      {hasReceipts && (
        <>
          <View style={styles.search}>
            <SearchField
              label={t('receipts.list.search')}
              value={typed}
              onChange={(text) => choose({ typed: text })}
            />
          </View>
          <ListFilters categoryId={categoryId} endingSoon={archiveView ? null : endingSoon} choose={choose} />
        </>
      )}
      <Results {...extras} filter={filter} choose={choose} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: space.xs, paddingHorizontal: space.lg } });
