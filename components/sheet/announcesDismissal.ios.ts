export const ANNOUNCES_DISMISSAL: boolean = true;
