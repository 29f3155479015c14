import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { pagesOf } from '../../../domain/pages';
import type { Attachment } from '../../../domain/receipt';
import { PageImage } from '../PageImage';
import { PageViewer } from '../../screens/PageViewer';

const PREVIEW_HEIGHT = 300;
const THUMBNAIL_SIDE = 60;
const THUMBNAIL_STEP = THUMBNAIL_SIDE + space.sm;
const THUMBNAILS_IN_VIEW = 4;

/** A large look at one page, which opens the viewer, over a strip of all pages. */
export function PageGallery({
  files,
  opensAt = 0,
}: {
  files: Attachment[];
  opensAt?: number;
}): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const pages = useMemo(() => pagesOf(files), [files]);
  const [chosen, setChosen] = useState(opensAt);
  const [viewing, setViewing] = useState(false);

  const current = chosen < pages.length ? chosen : 0;
  const page = pages[current];
  if (!page) return null;

  return (
    <View style={styles.gallery}>
      <Touchable
        label={t('receipts.viewer.open', { page: current + 1 })}
        onPress={() => setViewing(true)}
        style={styles.preview}
      >
        <PageImage page={page} contentFit="cover" contentPosition="top" style={StyleSheet.absoluteFill} />
        <View style={styles.corner}>
          <Icon name="open-in-full" size={16} color="onStage" />
        </View>
      </Touchable>
      {pages.length > 1 && (
        <FlatList
          horizontal
          data={pages}
          extraData={current}
          initialScrollIndex={opensAt < pages.length && opensAt >= THUMBNAILS_IN_VIEW ? opensAt : undefined}
          getItemLayout={(_pages, index) => ({
            index,
            length: THUMBNAIL_STEP,
            offset: index * THUMBNAIL_STEP,
          })}
          initialNumToRender={6}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item, index }) => (
            <Touchable
              role="radio"
              label={t('receipts.page', { page: index + 1 })}
              aria-checked={index === current}
              onPress={() => setChosen(index)}
              style={[styles.thumbnail, index === current && styles.chosen]}
            >
              <PageImage
                page={item}
                detail="thumbnail"
                contentFit="cover"
                contentPosition="top"
                style={StyleSheet.absoluteFill}
              />
            </Touchable>
          )}
        />
      )}
      {viewing && <PageViewer pages={pages} initialIndex={current} onClose={() => setViewing(false)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  gallery: { gap: space.sm },
  preview: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.input,
  },
  corner: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    padding: space.sm,
    borderRadius: radius.small,
    backgroundColor: palette.stageScrim,
  },
  thumbnail: {
    marginRight: space.sm,
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: palette.divider,
    backgroundColor: palette.input,
  },
  chosen: { borderColor: palette.primary },
}));
