import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { usePalette } from '@/src/infrastructure/theme/theme';

import type { ShownPage } from '../../domain/pages';
import { usePageContent, type PageDetail } from '../usePageContent';
import { TextSheetView } from './TextSheetView';

export type Size = { width: number; height: number };

type Props = Pick<ImageProps, 'contentFit' | 'contentPosition'> & {
  page: ShownPage;
  detail?: PageDetail;
  /** Left out where a control around the image names it. */
  label?: string;
  onSize?: (size: Size) => void;
  style?: StyleProp<ViewStyle>;
};

/** One page of an attachment. It fills the box that `style` gives it. */
export function PageImage({
  page,
  detail = 'preview',
  label,
  onSize,
  style,
  contentFit = 'contain',
  contentPosition,
}: Props): ReactElement {
  const { t } = useLocale();
  const { accent } = usePalette();
  const { uri, text, failed: missing } = usePageContent(page, detail);
  const [brokenUri, setBrokenUri] = useState<string>();

  const failed = missing || (uri !== undefined && uri === brokenUri);
  const name = failed ? t('receipts.pageMissing') : label;
  return (
    <View
      accessible={Boolean(name)}
      role={name ? 'img' : undefined}
      aria-label={name}
      aria-hidden={!name}
      style={[styles.box, style]}
    >
      {failed && <Icon name="broken-image" color="muted" size={detail === 'thumbnail' ? 24 : 48} />}
      {!failed && !uri && text === undefined && <ActivityIndicator aria-hidden color={accent} />}
      {text !== undefined && <TextSheetView text={text} cropped={contentFit === 'cover'} onSize={onSize} />}
      {!failed && uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          // The file is on the device already, and a copy in a cache would outlive its receipt.
          cachePolicy="none"
          contentFit={contentFit}
          contentPosition={contentPosition}
          onLoad={({ source: { width, height } }) => onSize?.({ width, height })}
          onError={() => setBrokenUri(uri)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A browser would start dragging the image in place of a pan.
  image: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
