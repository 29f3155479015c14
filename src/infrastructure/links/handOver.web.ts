/** expo-linking would load a web page over the app. A browser never tells whether an app took the address. */
export async function handOver(url: string): Promise<void> {
  window.open(url, /^https?:/i.test(url) ? '_blank' : '_self', 'noopener,noreferrer');
}
