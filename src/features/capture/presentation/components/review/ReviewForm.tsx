import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ActionButton';
import { FormLayout } from '@/components/form/FormLayout';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/Screen';
import { pagesOf } from '@/src/features/receipts/domain/pages';
import { PageViewer } from '@/src/features/receipts/presentation/components/PageViewer';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { OpenDraft } from '../../draftQueries';
import { useDraftForm } from '../../useDraftForm';
import { PageExcerpt } from '../pages/PageExcerpt';
import { PagePane } from '../pages/PagePane';
import { PageStrip } from '../pages/PageStrip';
import { AmountSection } from './AmountSection';
import { CategoryField, DraftTextField, MerchantField, PurchaseDateField } from './DraftFields';
import { SaveBar } from './SaveBar';
import { SectionHeading } from './SectionHeading';
import { SellerSection } from './SellerSection';
import { TermsSection } from './TermsSection';
import { FIELD_LABELS } from './useDraftField';

const SIDE_BY_SIDE_FROM = 740;
const SIDE_BY_SIDE_WIDTH = 1200;

type Props = OpenDraft & {
  readingStopped: boolean;
  onReadAgain: () => void;
  onAddPages: () => void;
  onArrangePages: () => void;
};

export function ReviewForm({ draft, statutoryMonths, merchant, ...actions }: Props): ReactElement {
  const { t } = useLocale();
  const editor = useDraftForm(draft);
  const [enlarged, setEnlarged] = useState<number | null>(null);
  const [chosenIndex, setChosenIndex] = useState(0);
  const { bottom } = useSafeAreaInsets();

  const pages = pagesOf(draft.pages);
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM && pages.length > 0;
  const { focused } = editor;
  const place = focused ? draft.evidence[focused]?.place : undefined;
  const shownIndex = Math.min(place?.page ?? chosenIndex, pages.length - 1);
  const shownPage = pages[shownIndex];

  function showBeside(index: number): void {
    editor.setFocused(null);
    setChosenIndex(index);
  }

  const strip = (
    <PageStrip
      pages={pages}
      onOpen={wide ? showBeside : setEnlarged}
      onAdd={actions.onAddPages}
      onArrange={actions.onArrangePages}
    />
  );
  const link = (
    <DraftTextField
      editor={editor}
      name="orderUrl"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
  // Above Save, the strip rides on the keyboard and moves no field when it comes or goes.
  const footer = (
    <>
      {focused && place && shownPage && (
        <PageExcerpt
          key={shownPage.key}
          page={shownPage}
          place={place}
          label={t('review.excerpt', { field: t(FIELD_LABELS[focused]) })}
          onPress={() => setEnlarged(shownIndex)}
        />
      )}
      <SaveBar editor={editor} />
    </>
  );

  return (
    <StackScreen
      title={t(draft.savedHashes ? 'review.editTitle' : 'review.title')}
      maxWidth={wide ? SIDE_BY_SIDE_WIDTH : undefined}
    >
      <View style={styles.columns}>
        {wide && shownPage && (
          <View style={[styles.pages, { paddingBottom: bottom + space.md }]}>
            <PagePane
              key={shownPage.key}
              page={shownPage}
              spot={place?.frame}
              label={t('receipts.pageOf', { page: shownIndex + 1, pages: pages.length })}
              onPress={() => setEnlarged(shownIndex)}
            />
            {strip}
          </View>
        )}
        <FormLayout footer={footer}>
          {!wide && strip}
          {draft.reading === 'failed' && !actions.readingStopped && (
            <Notice tone="warning" text={t('failures.unreadable')} />
          )}
          {actions.readingStopped && (
            <Notice text={t('review.reading.stopped')}>
              <ActionButton
                kind="quiet"
                icon="refresh"
                label={t('review.reading.again')}
                onPress={actions.onReadAgain}
              />
            </Notice>
          )}
          {draft.source === 'link' && link}
          <MerchantField editor={editor} />
          <PurchaseDateField editor={editor} />
          <AmountSection editor={editor} />
          <DraftTextField editor={editor} name="product" />
          <CategoryField editor={editor} />

          <SectionHeading text={t('review.sections.terms')} />
          <TermsSection editor={editor} statutoryMonths={statutoryMonths} />

          <SectionHeading text={t('review.sections.more')} />
          <DraftTextField
            editor={editor}
            name="orderNumber"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {draft.source !== 'link' && link}
          <DraftTextField editor={editor} name="notes" multiline />

          <SellerSection editor={editor} merchant={merchant} />
        </FormLayout>
      </View>
      {enlarged !== null && (
        <PageViewer pages={pages} initialIndex={enlarged} onClose={() => setEnlarged(null)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  pages: { flex: 1, gap: space.md, paddingTop: space.sm, paddingLeft: space.lg },
});
