/** Null for a broken escape. A plus stays a plus: in a wrapped link it belongs to that link. */
export function decoded(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** The parameters after a path, with lower-case names. Those of a route behind `#` count too. */
export function queryValues(rest: string): [name: string, value: string][] {
  return [...rest.matchAll(/[?&]([\w.-]{1,40})=([^&#]+)/g)].map(([, name = '', value = '']) => [
    name.toLowerCase(),
    decoded(value) ?? '',
  ]);
}
