/** expo-linking would load a web page over the app. A browser never tells whether an app took the address. */
export async function handOver(url: string): Promise<void> {
  if (url.startsWith('geo:') && !navigator.userAgent.includes('Android')) throw new Error('No system map');
  window.open(url, /^https?:/i.test(url) ? '_blank' : '_self', 'noopener,noreferrer');
}
