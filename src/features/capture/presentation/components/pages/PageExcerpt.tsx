import { useState, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { Touchable } from '@/components/Touchable';
import type { PagePlace } from '@/src/features/reading/domain';
import type { ShownPage } from '@/src/features/receipts/domain';
import { PageImage, type Size } from '@/src/features/receipts/presentation';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { radius } from '@/src/infrastructure/theme/tokens';

import { layOutExcerpt } from '../../../domain/excerpt';
import { Highlight } from './Highlight';

const ROOMY_FROM = 700;

type Props = { page: ShownPage; place: PagePlace; label: string; onPress: () => void };

/** The strip of a page that a value was read from, with the value highlighted. Key it by its page. */
export function PageExcerpt({ page, place, label, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  const [box, setBox] = useState<Size>();
  const [image, setImage] = useState<Size>();
  const layout = box && image && layOutExcerpt(place, image, box);

  const isShort = useWindowDimensions().height < ROOMY_FROM;

  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      style={[styles.strip, isShort && styles.short]}
    >
      <PageImage
        page={page}
        detail="full"
        // The first size is enough: a phone reports a new one each time that it decodes the image larger.
        onSize={(size) => setImage((known) => known ?? size)}
        style={
          layout
            ? [styles.placed, layout.page, { transform: [{ rotate: `${layout.degrees}deg` }] }]
            : styles.measuring
        }
      />
      {layout ? <Highlight frame={layout.highlight} /> : <ActivityIndicator aria-hidden color={accent} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    height: 76,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.paper,
  },
  short: { height: 48 },
  measuring: { position: 'absolute', width: 600, height: 600, opacity: 0 },
  placed: { position: 'absolute' },
}));
