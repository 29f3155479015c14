import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Frame, PagePlace } from '@/src/features/reading/domain';
import type { ShownPage } from '@/src/features/receipts/domain';
import { PageImage, type Size } from '@/src/features/receipts/presentation';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { layOutCrop } from '../../../domain/excerpt';
import { Highlight } from './Highlight';

type Props = {
  page: ShownPage;
  label: string;
  /** The part of the page that bears print. */
  printed?: PagePlace | null;
  /** The first is kept in view. */
  spots: { frame: Frame; doubtful: boolean }[];
  onPress: () => void;
};

/** A page cropped to its print, large enough to read, and scrolling where it is long. Key it by its page. */
export function PagePane({ page, label, printed, spots, onPress }: Props): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [box, setBox] = useState<Size>();
  const [image, setImage] = useState<Size>();
  const layout = box && image && layOutCrop(printed, image, box);
  const shownTop = layout && spots[0] && layout.locate(spots[0].frame).top - box.height / 2;

  useEffect(() => {
    if (shownTop !== undefined) scroller.current?.scrollTo({ y: Math.max(0, shownTop) });
  }, [shownTop]);

  return (
    <View style={styles.pane} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      <ScrollView ref={scroller} nestedScrollEnabled contentContainerStyle={styles.content}>
        <Touchable
          label={label}
          onPress={onPress}
          style={[styles.paper, layout ? layout.paper : styles.filling]}
        >
          <PageImage
            page={page}
            // The first size is enough: a phone reports a new one each time that it decodes the image larger.
            onSize={(size) => setImage((known) => known ?? size)}
            style={
              layout
                ? [styles.placed, layout.page, { transform: [{ rotate: `${layout.degrees}deg` }] }]
                : styles.filling
            }
          />
          {layout &&
            spots.map(({ frame, doubtful }, index) => (
              <Highlight key={index} frame={layout.locate(frame)} doubtful={doubtful} />
            ))}
        </Touchable>
      </ScrollView>
      <View style={styles.zoom}>
        <Icon name="zoom-in" size={18} color="onStage" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pane: { flex: 1, backgroundColor: palette.input },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  paper: { overflow: 'hidden' },
  filling: { flex: 1, alignSelf: 'stretch' },
  placed: { position: 'absolute' },
  zoom: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: space.xs,
    borderRadius: radius.chip,
    backgroundColor: palette.stageScrim,
    pointerEvents: 'none',
  },
}));
