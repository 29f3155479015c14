/** Without the entries that are undefined, so that spreading it overwrites nothing with them. */
export function withoutGaps<Values extends object>(values: Values): Values {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Values;
}
