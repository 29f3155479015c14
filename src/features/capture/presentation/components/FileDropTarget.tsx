/** On a phone, files arrive through the share sheet. */
export function FileDropTarget(): null {
  return null;
}
