import type { ReactElement } from 'react';

import type { ShownPage } from '@/src/features/receipts/domain';
import { PageImage } from '@/src/features/receipts/presentation';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius } from '@/src/infrastructure/theme/tokens';

type Props = { page: ShownPage; width: number; height: number };

export function PageThumbnail({ page, width, height }: Props): ReactElement {
  return (
    <PageImage
      page={page}
      detail="thumbnail"
      contentFit="cover"
      contentPosition="top"
      style={[useStyles().thumbnail, { width, height }]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  thumbnail: {
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.paper,
  },
}));
