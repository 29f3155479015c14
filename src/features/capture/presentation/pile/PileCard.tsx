import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { NameAndPrice } from '@/components/NameAndPrice';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import type { Action } from '@/components/useAction';
import { pagesOf } from '@/src/features/receipts/domain';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, size, space, type Tone } from '@/src/infrastructure/theme/tokens';

import { discardDraft, findDraft } from '../../data/draftStore';
import type { PileItem, Verdict } from '../../data/pile/overview';
import { splitDraft } from '../../data/pile/pileChanges';
import { queueHref, receiptHref } from '../captureLinks';
import { PageThumbnail } from '../components/pages/PageThumbnail';
import { listFields } from '../components/review/fieldLabels';
import { confirmDiscard } from '../confirmDiscard';
import { FileStrip } from './FileStrip';

const PICTURE = { width: 68, height: 88 };

const LOOKS: Record<Verdict['kind'], { tone: Tone; icon: IconName }> = {
  reading: { tone: 'neutral', icon: 'hourglass-empty' },
  ready: { tone: 'success', icon: 'check' },
  check: { tone: 'warning', icon: 'help-outline' },
  unreadable: { tone: 'danger', icon: 'error-outline' },
  copy: { tone: 'info', icon: 'content-copy' },
  'same-order': { tone: 'info', icon: 'link' },
  addition: { tone: 'info', icon: 'note-add' },
};

type Props = { item: PileItem; /** From 1. */ number: number; run: Action['run'] };

async function discardOnceConfirmed(id: string): Promise<void> {
  const draft = await readDb((db) => findDraft(db, id));
  if (draft && (await confirmDiscard(draft))) await discardDraft(id);
}

export function PileCard({ item, number, run }: Props): ReactElement {
  const { t, formatDate, formatMoney } = useLocale();
  const styles = useStyles();
  const { id, verdict, amount, currency } = item;
  const pages = pagesOf(item.pages);
  const name = item.merchant || item.product || t('capture.pile.unnamed', { number });
  const price = typeof amount === 'number' && currency ? formatMoney(amount, currency) : null;
  const product = item.merchant ? item.product : undefined;
  const facts = [
    item.date && formatDate(item.date),
    pages.length > 1 && t('capture.pages', { count: pages.length }),
  ]
    .filter(Boolean)
    .join(' · ');
  const toCheck = verdict.kind === 'check' && listFields(t, verdict.fields);
  const status = toCheck
    ? t('capture.pile.check', { fields: toCheck })
    : t(`capture.pile.verdicts.${verdict.kind}`);
  const isBlank = verdict.kind === 'reading' && !item.merchant;

  return (
    <Card style={styles.card}>
      <View>
        <Touchable
          label={[name, price, product, facts, status].filter(Boolean).join(', ')}
          onPress={() => router.push(queueHref(id))}
          style={styles.summary}
        >
          {pages[0] ? (
            <PageThumbnail page={pages[0]} {...PICTURE} />
          ) : (
            <IconTile icon="edit-note" side={PICTURE.width} />
          )}
          <View style={styles.texts}>
            {isBlank ? (
              <>
                <View style={[styles.bone, styles.longBone]} />
                <View style={styles.bone} />
              </>
            ) : (
              <>
                <NameAndPrice name={name} price={price} />
                {Boolean(product) && (
                  <AppText variant="caption" numberOfLines={1}>
                    {product}
                  </AppText>
                )}
                {facts !== '' && (
                  <AppText variant="caption" color="muted">
                    {facts}
                  </AppText>
                )}
              </>
            )}
            <View style={styles.status}>
              <Pill text={status} {...LOOKS[verdict.kind]} />
            </View>
          </View>
        </Touchable>
        {verdict.kind !== 'copy' && (
          <IconButton
            icon="delete-outline"
            color="muted"
            label={t('capture.unfinished.discard', { name })}
            onPress={() => run(() => discardOnceConfirmed(id))}
            style={styles.discard}
          />
        )}
      </View>
      {item.pages.length > 1 && verdict.kind !== 'addition' && (
        <FileStrip files={item.pages} name={name} onSplit={(pageId) => run(() => splitDraft(id, pageId))} />
      )}
      {verdict.kind === 'copy' && (
        <View style={styles.choices}>
          <Chip
            icon="open-in-new"
            label={t('capture.pile.openSaved')}
            onPress={() => router.push(receiptHref(verdict.savedId))}
          />
          <Chip icon="skip-next" label={t('capture.pile.skip')} onPress={() => run(() => discardDraft(id))} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { padding: 0 },
  summary: { flexDirection: 'row', gap: space.md, padding: space.md, paddingRight: space.lg },
  texts: { flex: 1 },
  status: { marginTop: 'auto', paddingTop: space.xs, paddingRight: size.touch - space.md },
  discard: { position: 'absolute', right: space.xs, bottom: 0 },
  bone: {
    width: '45%',
    height: 12,
    marginVertical: 6,
    borderRadius: radius.small,
    backgroundColor: palette.input,
  },
  longBone: { width: '75%' },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
