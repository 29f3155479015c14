import type { GreyImage } from '../../domain/imaging/greyImage';

export interface LineReading {
  text: string;
  /** The mean over the characters, from 0 to 1. */
  confidence: number;
  /** That of the least certain character. */
  weakest: number;
}

/** PaddleOCR's two networks. Calls may overlap: each goes to the next free thread. */
export interface Networks {
  /** For each pixel, how surely it is the core of a text line. Both sides must be multiples of 32. */
  detect(image: GreyImage): Promise<GreyImage>;
  /** Reads one straight line that is 48 pixels high. */
  recognise(line: GreyImage): Promise<LineReading>;
}

export interface NetworkThread extends Networks {
  load(files: Record<'runtime' | 'detector' | 'recogniser', ArrayBuffer>): Promise<void>;
}

/** Each thread holds its own copy of the networks. That needs no shared memory, so no special headers. */
export const MAX_THREADS = 4;

/** A thread has its next job at hand while it works, and does not wait for the sender in between. */
const JOBS_PER_THREAD = 2;

export function poolOf(threads: readonly Networks[]): Networks {
  const jobs = threads.map(() => 0);
  const waiting: ((thread: number) => void)[] = [];

  async function run<Result>(job: (thread: Networks) => Promise<Result>): Promise<Result> {
    let thread = jobs.indexOf(Math.min(...jobs));
    if (jobs[thread]! < JOBS_PER_THREAD) jobs[thread]!++;
    else thread = await new Promise((resolve) => waiting.push(resolve));
    try {
      return await job(threads[thread]!);
    } finally {
      const next = waiting.shift();
      if (next) next(thread);
      else jobs[thread]!--;
    }
  }

  return {
    detect: (image) => run((thread) => thread.detect(image)),
    recognise: (line) => run((thread) => thread.recognise(line)),
  };
}
