interface OnDemand<Resource> {
  /** Starts the resource if need be, and keeps it until the task has ended. */
  use<Result>(task: (resource: Resource) => Promise<Result>): Promise<Result>;
  /** Stops it now. The next use starts another. */
  release(): void;
}

/** A costly resource that starts at its first use and stops when it has been idle for a while. */
export function createOnDemand<Resource>(
  start: () => Resource,
  stop: (resource: Resource) => void,
  idleMs: number,
): OnDemand<Resource> {
  let running: Resource | undefined;
  let users = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function release(): void {
    clearTimeout(idleTimer);
    if (running !== undefined) stop(running);
    running = undefined;
  }

  return {
    release,
    async use(task) {
      clearTimeout(idleTimer);
      users++;
      try {
        return await task((running ??= start()));
      } finally {
        if (--users === 0 && running !== undefined) idleTimer = setTimeout(release, idleMs);
      }
    },
  };
}
