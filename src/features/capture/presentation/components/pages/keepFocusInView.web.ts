/** The whole field, so that its error and its chips stay in view too. */
export function keepFocusInView(): void {
  document.activeElement?.closest('[data-testid="field"]')?.scrollIntoView({ block: 'nearest' });
}
