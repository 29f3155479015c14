/** Whether a Modal lingers after it is hidden, and calls `onDismiss` once it has gone. */
export const ANNOUNCES_DISMISSAL: boolean = false;
