import { z } from 'zod';

import { MAX_JSON_CHARACTERS } from './records';

export const MAX_BATCH_RECORDS = 200;
export const CODE_MINUTES = 15;

// Records are checked one by one, so that a bad one does not take the others with it.
export const pushRequestSchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_RECORDS) });

/** `refused` has the positions of invalid records. Every other one is stored, or has lost to a later one. */
export const pushReplySchema = z.object({ refused: z.array(z.int()) });

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .default(0),
});

export const pullReplySchema = z.object({
  changes: z.array(z.object({ stamp: z.int().positive(), record: z.unknown() })),
  more: z.boolean(),
});

export const joinRequestSchema = z.object({
  code: z.string().max(100),
  deviceName: z.string().regex(/^[^\x00-\x1f\x7f-\x9f]{0,100}$/),
});

export const joinReplySchema = z.object({ token: z.string().regex(/^[\w-]+$/) });

export const codeReplySchema = z.object({ code: z.string() });

export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;

/** Cuts `items` into runs that each fit one request or reply. */
export function inBatches<Item>(items: readonly Item[], charactersOf: (item: Item) => number): Item[][] {
  const batches: Item[][] = [];
  let characters = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const size = charactersOf(item);
    if (batch && batch.length < MAX_BATCH_RECORDS && characters + size <= MAX_JSON_CHARACTERS) {
      batch.push(item);
      characters += size;
    } else {
      batches.push([item]);
      characters = size;
    }
  }
  return batches;
}
