import { groupIntoPurchases } from '@/src/features/reading/domain/grouping/purchases';
import { traitsOf, type FileTraits } from '@/src/features/reading/domain/grouping/traits';
import type { Engines } from '@/src/features/reading/domain/imaging/Engines';
import type { FileText } from '@/src/features/reading/domain/imaging/fileText';

import { located, print } from './command';
import { readReceiptFile } from './readFile';
import { errorOf, reportOf } from './report';

/** Takes the files as picked at once, and prints a line for each receipt that the app would propose. */
export async function printTogether(engines: Engines<unknown>, files: readonly string[]): Promise<void> {
  const memory = new Map<string, FileText>();
  const printFailure = (failed: string[], error: unknown): void => {
    print({ files: failed, error: errorOf(error) });
    console.error(`${failed.join(', ')}: ${(error as Error).message}`);
  };

  const read: { file: string; traits: FileTraits }[] = [];
  for (const file of files) {
    try {
      read.push({ file, traits: traitsOf(await readReceiptFile(engines, located(file), { memory })) });
    } catch (error) {
      printFailure([file], error);
    }
  }
  for (const purchase of groupIntoPurchases(read, ({ traits }) => traits)) {
    const together = purchase.map(({ file }) => file);
    await readReceiptFile(engines, together.map(located), { memory }).then(
      (result) => print({ files: together, ...reportOf(result) }),
      (error: unknown) => printFailure(together, error),
    );
  }
}
