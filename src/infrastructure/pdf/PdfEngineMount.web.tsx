/** The browser runs pdf.js itself. */
export function PdfEngineMount(): null {
  return null;
}
