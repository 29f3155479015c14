import { Failure } from '@/src/utils/failure';
import { createObservable } from '@/src/utils/observable';

import { createOnDemand } from '@/src/utils/onDemand';
import type { PdfCommands, PdfExchange, PdfReply, PdfRequest } from './pdfMessages';

/** One life of the hidden web view. */
export interface PdfView {
  id: number;
  exchange: PdfExchange;
  /** The system has ended the view's process. */
  died: () => void;
  /** One call at a time. Rejects with `ViewLost` if the view dies or hangs. */
  call: <Command extends keyof PdfCommands>(
    command: Command,
    ...values: Parameters<PdfCommands[Command]>
  ) => ReturnType<PdfCommands[Command]>;
  loaded?: { path: string; pageCount: number };
}

export class ViewLost extends Error {
  constructor(readonly hadStarted: boolean) {
    super('The PDF view has died or hangs');
  }
}

const ANSWER_WITHIN_MS = 45_000;
const IDLE_MS = 60_000;

/** The view that should be mounted now, if any. */
export const wantedPdfView = createObservable<PdfView | null>(null);

let viewsStarted = 0;

function startView(): PdfView {
  let pending: { request: PdfRequest; settle: (reply: PdfReply | ViewLost) => void } | undefined;
  let deliver: ((request: PdfRequest) => void) | undefined;
  let isDead = false;

  function died(): void {
    isDead = true;
    if (wantedPdfView.get() === view) pdfView.release();
    pending?.settle(new ViewLost(deliver !== undefined));
  }

  function exchange(reply: PdfReply | null): Promise<PdfRequest> {
    if (reply) pending?.settle(reply);
    // A page that starts a second time has lost its file.
    else if (deliver) died();
    return new Promise((resolve) => {
      deliver = resolve;
      if (pending) resolve(pending.request);
    });
  }

  function call(command: keyof PdfCommands, ...values: unknown[]): Promise<unknown> {
    return new Promise((resolve, reject) => {
      if (isDead) throw new ViewLost(deliver !== undefined);
      const watchdog = setTimeout(died, ANSWER_WITHIN_MS);
      pending = {
        request: { command, values },
        settle(reply) {
          clearTimeout(watchdog);
          pending = undefined;
          if (reply instanceof ViewLost) reject(reply);
          else if ('failure' in reply) reject(new Failure(reply.failure));
          else resolve(reply.result);
        },
      };
      deliver?.(pending.request);
    });
  }

  const view: PdfView = { id: ++viewsStarted, exchange, died, call: call as PdfView['call'] };
  wantedPdfView.set(view);
  return view;
}

export const pdfView = createOnDemand(startView, () => wantedPdfView.set(null), IDLE_MS);
