export const merchants = {};
