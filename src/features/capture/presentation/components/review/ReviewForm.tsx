import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormLayout } from '@/components/form/FormLayout';
import { StackScreen } from '@/components/Screen';
import { pagesOf } from '@/src/features/receipts/domain';
import { PageViewer } from '@/src/features/receipts/presentation/screens/PageViewer';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { DraftEditor } from '../../useDraftEditor';
import { PagePreview } from '../pages/PagePreview';
import { SameOrderOffer } from '../SameOrderOffer';
import { AmountSection } from './AmountSection';
import { DraftTextField } from './DraftField';
import { CategoryField, MerchantField, ProductField, PurchaseDateField } from './DraftFields';
import { FieldEvidence } from './FieldEvidence';
import { ItemTable } from './ItemTable';
import { ReviewNotices } from './ReviewNotices';
import type { ReviewQueue } from './ReviewQueue';
import { SaveBar } from './SaveBar';
import { SectionHeading } from './SectionHeading';
import { SellerSection } from './SellerSection';
import { DeadlineOffer, TermsSection } from './TermsSection';
import { useReviewForm } from './useReviewForm';
import { useSaving } from './useSaving';

const SIDE_BY_SIDE_FROM = 740;
const SIDE_BY_SIDE_WIDTH = 1200;
const PREVIEW_SHARE = 0.27;

type Props = {
  editor: DraftEditor;
  queue?: ReviewQueue;
  readingStopped: boolean;
  onReadAgain: () => void;
  onAddPages: () => void;
  onArrangePages: () => void;
};

export function ReviewForm({ editor, queue, ...actions }: Props): ReactElement {
  const { t } = useLocale();
  const review = useReviewForm(editor);
  const saving = useSaving(review, queue?.onSaved);
  const [enlarged, setEnlarged] = useState<number | null>(null);
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  const { draft } = review;
  const pages = pagesOf(draft.pages);
  const wide = width >= SIDE_BY_SIDE_FROM && pages.length > 0;
  const isBareLink = draft.source === 'link' && pages.length === 0;
  const preview = (
    <PagePreview
      review={review}
      pages={pages}
      height={wide ? undefined : Math.round(height * PREVIEW_SHARE)}
      onEnlarge={setEnlarged}
      onAdd={actions.onAddPages}
      onArrange={actions.onArrangePages}
    />
  );
  const link = (
    <DraftTextField
      review={review}
      name="orderUrl"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
  // Above Save, the evidence rides on the keyboard and moves no field when it comes or goes.
  const footer = (
    <SaveBar review={review} saving={saving} queue={queue}>
      <FieldEvidence review={review} pages={wide ? [] : pages} onEnlarge={setEnlarged} />
    </SaveBar>
  );

  return (
    <StackScreen
      title={queue?.title ?? t(draft.savedHashes ? 'review.editTitle' : 'review.title')}
      actions={queue?.actions}
      maxWidth={wide ? SIDE_BY_SIDE_WIDTH : undefined}
    >
      <View style={styles.columns}>
        {wide && <View style={[styles.pages, { paddingBottom: bottom + space.md }]}>{preview}</View>}
        <FormLayout footer={footer} anchors={review.anchors}>
          {queue?.notice}
          <SameOrderOffer draftId={draft.id} inQueue={Boolean(queue)} />
          <ReviewNotices review={review} stopped={actions.readingStopped} onReadAgain={actions.onReadAgain} />
          {!wide && preview}
          {isBareLink && link}
          <MerchantField review={review} />
          <PurchaseDateField review={review} />
          <AmountSection review={review} saving={saving} />
          <DeadlineOffer review={review} />
          <ProductField review={review} />
          <ItemTable review={review} />
          <CategoryField review={review} />

          <SectionHeading text={t('review.sections.terms')} />
          <TermsSection review={review} />

          <SectionHeading text={t('review.sections.more')} />
          <DraftTextField
            review={review}
            name="orderNumber"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {!isBareLink && link}
          <DraftTextField review={review} name="notes" multiline />

          <SellerSection review={review} />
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
  pages: { flex: 1, paddingTop: space.sm, paddingLeft: space.lg },
});
