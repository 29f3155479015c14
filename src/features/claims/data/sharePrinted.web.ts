const FRAME_ID = 'printed-sheet';

/** Opens the print dialog, where the browser offers to save a PDF. `name` has no extension. */
export async function sharePrinted(html: string, name: string): Promise<void> {
  // Not every browser says when it has finished with the last one.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  // Browsers name the PDF after a title: some the tab's, some the frame's.
  const { title } = document;
  const sheet = frame.contentWindow as Window;
  document.title = sheet.document.title = name;
  sheet.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  sheet.print();
  document.title = title;
}
