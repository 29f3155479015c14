export function keepFocusInView(): void {
  document.activeElement?.scrollIntoView({ block: 'nearest' });
}
