import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import type { Action } from '@/components/useAction';
import { shareFile } from '@/src/infrastructure/files/shareFile';

import { readOriginal, type Original } from '../../data/originals';

const ICONS = { pdf: 'picture-as-pdf', image: 'image', text: 'mail-outline' } as const;

type Props = { original: Original; title: string; run: Action['run']; look?: 'sheet' };

/** One of a receipt's files. It opens the share sheet. */
export function OriginalRow({ original, run, ...row }: Props): ReactElement {
  const share = async (): Promise<void> => shareFile(await readOriginal(original));
  return <Row {...row} icon={ICONS[original.file.kind]} onPress={() => run(share)} />;
}
