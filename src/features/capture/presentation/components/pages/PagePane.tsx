import { useState, type ReactElement } from 'react';

import { Touchable } from '@/components/Touchable';
import type { Frame } from '@/src/features/reading/domain/TextReader';
import type { ShownPage } from '@/src/features/receipts/domain/pages';
import { PageImage, type Size } from '@/src/features/receipts/presentation/components/PageImage';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius } from '@/src/infrastructure/theme/tokens';

import { fitInto } from '../../../domain/excerpt';
import { Highlight } from './Highlight';

type Props = { page: ShownPage; label: string; spot?: Frame; onPress: () => void };

/** The whole page, for beside the form in a wide window. Key it by its page. */
export function PagePane({ page, label, spot, onPress }: Props): ReactElement {
  const styles = useStyles();
  const [box, setBox] = useState<Size>();
  const [image, setImage] = useState<Size>();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      style={styles.pane}
    >
      <PageImage page={page} onSize={setImage} style={styles.page} />
      {spot && box && image && <Highlight frame={fitInto(spot, image, box)} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pane: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.input },
  page: { flex: 1 },
}));
