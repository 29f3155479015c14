import { z } from 'zod';

import { BOUNDS } from './records';

export const MAX_BATCH_RECORDS = 200;
export const CODE_MINUTES = 15;

/** The answer to a caller of another format. */
export const STATUS_OTHER_FORMAT = 426;
/** The answer to a device that has seen a stamp which the server does not remember giving it. */
export const STATUS_SERVER_WENT_BACK = 409;

const wholeNumberParameter = (fallback: number): z.ZodType<number> =>
  z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .default(fallback);

/** `seen` is the highest stamp that the device has been told. */
export const querySchema = z.object({
  format: wholeNumberParameter(1),
  since: wholeNumberParameter(0),
  seen: wholeNumberParameter(0),
});

/** Part of the replies to `/health` and to a pull. */
export const formatReplySchema = z.object({ format: z.int().default(1) });

export const healthReplySchema = z.looseObject({ status: z.literal('ok') });

// Records are checked one by one, so that a bad one does not take the others with it.
export const pushRequestSchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_RECORDS) });

/** `refused` has the positions of invalid records. Every other one is stored, or has lost to a later one. */
export const pushReplySchema = z.object({ refused: z.array(z.int()), stamp: z.int() });

export const pullReplySchema = z.object({
  accountId: z.string(),
  changes: z.array(z.object({ stamp: z.int().positive(), record: z.unknown() })),
  more: z.boolean(),
});

export const codeSchema = z.object({ code: z.string().max(100) });

/** The account that a code leads to. Names repeat between servers, and ids do not. */
export const accountSchema = z.object({ id: z.string(), name: z.string().max(100), receipts: z.int() });

export const joinRequestSchema = codeSchema.extend({
  deviceName: z.string().regex(/^[^\x00-\x1f\x7f-\x9f]{0,100}$/),
});

export const joinReplySchema = z.object({ token: z.string().regex(/^[\w-]+$/) });

export type Account = z.infer<typeof accountSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;

/** Cuts `items` into runs that each fit one request or reply. */
export function inBatches<Item>(items: readonly Item[], charactersOf: (item: Item) => number): Item[][] {
  const batches: Item[][] = [];
  let characters = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const size = charactersOf(item);
    if (batch && batch.length < MAX_BATCH_RECORDS && characters + size <= BOUNDS.jsonCharacters) {
      batch.push(item);
      characters += size;
    } else {
      batches.push([item]);
      characters = size;
    }
  }
  return batches;
}
