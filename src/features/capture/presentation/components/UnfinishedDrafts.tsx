import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { FailureNotice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/components/useAction';
import { pagesOf } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { discardDraft } from '../../data/draftStore';
import { confirmDiscard } from '../confirmDiscard';
import type { UnfinishedDraft } from '../draftQueries';
import { PageThumbnail } from './pages/PageThumbnail';

type Props = { drafts: readonly UnfinishedDraft[]; onResume: (draftId: string) => void };

export function UnfinishedDrafts({ drafts, onResume }: Props): ReactElement {
  const { t, formatMoment } = useLocale();
  const styles = useStyles();
  const discarding = useAction();
  return (
    <>
      <FailureNotice code={discarding.failure} />
      {drafts.map(({ draft, form, updatedAt }) => {
        const name =
          form.texts.merchant.trim() || form.texts.product.trim() || t('capture.unfinished.unnamed');
        const [page] = pagesOf(draft.pages);
        return (
          <View key={draft.id} style={styles.row}>
            <Touchable
              label={t('capture.unfinished.resume', { name })}
              onPress={() => onResume(draft.id)}
              style={styles.resume}
            >
              {page ? <PageThumbnail page={page} width={44} height={44} /> : <IconTile icon="edit-note" />}
              <View style={styles.texts}>
                <AppText variant="strong" numberOfLines={1}>
                  {name}
                </AppText>
                <AppText variant="caption" color="muted">
                  {formatMoment(updatedAt)}
                </AppText>
              </View>
            </Touchable>
            <IconButton
              icon="delete-outline"
              color="muted"
              label={t('capture.unfinished.discard', { name })}
              onPress={() =>
                discarding.run(async () => (await confirmDiscard(draft)) && discardDraft(draft.id))
              }
            />
          </View>
        );
      })}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  resume: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
    paddingLeft: space.lg,
  },
  texts: { flex: 1 },
}));
