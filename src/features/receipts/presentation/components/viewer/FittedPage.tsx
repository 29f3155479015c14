import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { useLocale } from '@/src/infrastructure/localization/locale';

import type { ShownPage } from '../../../domain/pages';
import { PageImage, type Size } from '../PageImage';

export const MAX_ZOOM = 6;

// Sharp enough for a phone's own photos, and below the largest bitmap that Android will draw.
const MAX_DECODED_PIXELS = 12_000_000;

type Props = { page: ShownPage; number: number; stage: Size };

/** A page as large as the stage allows, in a box of its own shape so that panning stops at its edges. */
export function FittedPage({ page, number, stage }: Props): ReactElement {
  const { t } = useLocale();
  const [aspect, setAspect] = useState<number | null>(null);

  // Phones decode an image at its view's size, so the view is laid out large and shrunk again.
  const stagePixels = stage.width * stage.height * PixelRatio.get() ** 2;
  const excess = Math.max(1, Math.min(MAX_ZOOM, Math.sqrt(MAX_DECODED_PIXELS / stagePixels)));

  return (
    <View style={[styles.page, aspect ? fitContainer(aspect, stage) : stage]}>
      <PageImage
        page={page}
        detail="full"
        label={t('receipts.page', { page: number })}
        onSize={({ width, height }) => setAspect((known) => known ?? width / height)}
        style={{
          position: 'absolute',
          width: stage.width * excess,
          height: stage.height * excess,
          transform: [{ scale: 1 / excess }],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
