import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { askUser } from '@/components/askUser';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { FailureNotice } from '@/components/Notice';
import { Sheet, type CloseSheet } from '@/components/Sheet';
import { useAction } from '@/components/useAction';
import { pagesOf, type Attachment } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { turnPage } from '../../../data/draftPages';
import { changeDraft } from '../../../data/draftStore';
import { countPages, withoutPage, withPageMoved, type Draft } from '../../../domain/draft';
import { cameraHref } from '../../captureLinks';
import { useCaptureRoutes } from '../../useCaptureRoutes';
import { RouteRows } from '../RouteRows';
import { PageThumbnail } from './PageThumbnail';

type Props = { draft: Draft; onClose: () => void };

/** iOS freezes if a screen opens while a sheet is closing, so each waits for the other. */
function AddPagesRows({ draftId, close }: { draftId: string; close: CloseSheet }): ReactElement {
  return <RouteRows routes={useCaptureRoutes({ draftId }, close)} />;
}

export function AddPagesSheet({ draft, onClose }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={t(draft.pages.length > 0 ? 'review.pages.add' : 'review.pages.attach')} onClose={onClose}>
      {(close) => <AddPagesRows draftId={draft.id} close={close} />}
    </Sheet>
  );
}

const TOOL_ICONS = {
  earlier: 'arrow-upward',
  later: 'arrow-downward',
  rotate: 'rotate-right',
  retake: 'photo-camera',
  remove: 'delete-outline',
} satisfies Record<string, IconName>;

type Tool = keyof typeof TOOL_ICONS;

/** A PDF is kept byte for byte, so it moves and goes as a whole. */
function toolsFor(file: Attachment, fileCount: number): Tool[] {
  const moving: Tool[] = fileCount > 1 ? ['earlier', 'later'] : [];
  return file.kind === 'image' ? [...moving, 'rotate', 'retake', 'remove'] : [...moving, 'remove'];
}

function PageTools({
  draft: { id, pages: files },
  close,
}: {
  draft: Draft;
  close: CloseSheet;
}): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const action = useAction();

  const tools: Record<Tool, (file: Attachment) => Promise<unknown>> = {
    earlier: (file) => changeDraft(id, (draft) => withPageMoved(draft, file.id, -1)),
    later: (file) => changeDraft(id, (draft) => withPageMoved(draft, file.id, 1)),
    rotate: (file) => turnPage(id, file),
    async retake(file) {
      close(() => router.push(cameraHref({ draftId: id, source: 'camera', replacing: file.id })));
    },
    async remove(file) {
      const answer = await askUser({
        title: t('review.pages.removeTitle'),
        choices: [
          { answer: 'remove', label: t('review.pages.removeConfirm'), kind: 'danger' },
          { answer: 'keep', label: t('review.discard.keep'), kind: 'tinted' },
        ],
      });
      if (answer !== 'remove') return;
      const { pages } = await changeDraft(id, (draft) => withoutPage(draft, file.id));
      if (pages.length === 0) close();
    },
  };

  return (
    <>
      <FailureNotice code={action.failure} />
      {files.map((file, index) => {
        const first = countPages(files.slice(0, index)) + 1;
        const name =
          file.pageCount > 1
            ? t('receipts.share.pageRange', { first, last: first + file.pageCount - 1 })
            : t('receipts.page', { page: first });
        const [page] = pagesOf([file]);
        const atEnd = (tool: Tool): boolean =>
          index === { earlier: 0, later: files.length - 1 }[tool as string];
        return (
          <View key={index} style={styles.file}>
            {page && <PageThumbnail page={page} width={60} height={76} />}
            <View style={styles.beside}>
              <AppText variant="strong" style={styles.name}>
                {file.kind === 'pdf' ? `${name} · PDF` : name}
              </AppText>
              <View style={styles.tools}>
                {toolsFor(file, files.length).map((tool) => (
                  <IconButton
                    key={tool}
                    icon={TOOL_ICONS[tool]}
                    color={tool === 'remove' ? 'danger' : 'primary'}
                    label={t(`review.pages.${tool}`, { name })}
                    disabled={action.busy || atEnd(tool)}
                    onPress={() => action.run(() => tools[tool](file))}
                  />
                ))}
              </View>
            </View>
          </View>
        );
      })}
      <ActionButton label={t('common.done')} busy={action.busy} onPress={() => close()} />
    </>
  );
}

export function ArrangePagesSheet({ draft, onClose }: Props): ReactElement {
  return (
    <Sheet title={useLocale().t('review.pages.arrange')} onClose={onClose}>
      {(close) => <PageTools draft={draft} close={close} />}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.background,
  },
  beside: { flex: 1 },
  name: { marginLeft: space.md },
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
}));
