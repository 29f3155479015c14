import { File, Paths } from './fileSystem';

/** Prints nothing: the "PDF" holds the HTML that it was made from. */
export async function printToFileAsync({ html }) {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}
