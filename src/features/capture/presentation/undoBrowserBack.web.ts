/** A browser's Back has changed the address before the app can ask. */
export function undoBrowserBack(): void {
  if (!window.location.pathname.startsWith('/review')) window.history.forward();
}
