/** On a phone, the form's scroll view follows the focused field by itself. */
export function keepFocusInView(): void {}
