export async function download(address: string): Promise<ArrayBuffer> {
  const response = await fetch(address);
  if (!response.ok) throw new Error(`${address} answered ${response.status}`);
  return response.arrayBuffer();
}

/** A server does not know the bundled workers as scripts, and a browser runs only what is typed as one. */
export async function downloadScript(address: string): Promise<string> {
  return URL.createObjectURL(new Blob([await download(address)], { type: 'text/javascript' }));
}
