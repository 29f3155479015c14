import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { space } from '@/src/infrastructure/theme/tokens';

import type { ShownPage } from '../../../domain/pages';
import type { Size } from '../PageImage';
import { FittedPage, MAX_ZOOM } from './FittedPage';

export type ZoomPagerProps = {
  pages: ShownPage[];
  index: number;
  onIndexChange: (index: number) => void;
  stage: Size;
};

export function ZoomPager({ pages, index, onIndexChange, stage }: ZoomPagerProps): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  const shown = useRef(index);

  // The gallery follows the viewer's buttons. After a swipe it is there already.
  useEffect(() => {
    if (index !== shown.current) gallery.current?.setIndex(index);
  }, [index]);

  const noteIndex = useCallback(
    (reached: number) => {
      shown.current = reached;
      onIndexChange(reached);
    },
    [onIndexChange],
  );
  const renderPage = useCallback(
    (page: ShownPage, position: number) => <FittedPage page={page} number={position + 1} stage={stage} />,
    [stage],
  );

  return (
    <Gallery
      ref={gallery}
      data={pages}
      keyExtractor={(page) => page.key}
      renderItem={renderPage}
      initialIndex={index}
      onIndexChange={noteIndex}
      windowSize={3}
      gap={space.lg}
      maxScale={MAX_ZOOM}
      tapOnEdgeToItem={false}
    />
  );
}
