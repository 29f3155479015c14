import escapeHtml from 'escape-html';

export type SummaryPage = { dataUri: string } | { text: string };

/** The summary's texts, translated and formatted. They are escaped here. */
export interface Summary {
  language: string;
  title: string;
  heading: string;
  contactLines: string[];
  facts: { label: string; value: string }[];
  page: (SummaryPage & { caption: string }) | null;
}

// The sheet is a little lower than any print engine's A4 or US Letter. The image takes the room that is left.
const STYLE = `
@page { size: A4; margin: 0 }
html { font-size: 13px; -webkit-text-size-adjust: none }
body { margin: 0; color: #333; font: 1.1rem/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif }
main { box-sizing: border-box; display: flex; flex-direction: column; min-height: 77rem; padding: 5rem 5rem 0 }
header { padding-bottom: 1.4rem; border-bottom: 0.2rem solid #1C2A4E }
h1, p, figure { margin: 0 }
h1, p, td { overflow-wrap: anywhere; white-space: pre-line }
h1 { margin: 0.3rem 0; color: #1C2A4E; font-size: 2.4rem; line-height: 1.2 }
.overline { color: #666; font-size: 0.9rem; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase }
table { width: 100%; border-collapse: collapse; font: inherit }
th, td { padding: 0.65rem 0; border-bottom: 1px solid #E0E0E0; text-align: left; vertical-align: top }
th { width: 30%; color: #666; font-weight: 400 }
td { font-weight: 600 }
figure { display: flex; flex: 1; flex-direction: column; padding-top: 2rem; break-inside: avoid }
.page { position: relative; flex: 1; min-height: 28rem; margin-top: 0.8rem }
img { position: absolute; top: 0; right: 0; left: 0; max-width: 100%; max-height: 100%; margin: auto; outline: 1px solid #E0E0E0 }
.text { margin-top: 0.8rem; font-size: 0.8rem; line-height: 1.3 }`;

const TEXT_LINES = 40;
const TEXT_CHARACTERS = 3000;

/** The start of a mail or a shared text. Its links are cut to their hosts, as they often hold access tokens. */
function excerptOf(text: string): string {
  const lines = text
    .replace(/(https?:\/\/[^\s/?#]+)[/?#]\S*/gi, '$1')
    .split('\n')
    .filter((line) => line.trim() !== '');
  const excerpt = lines.slice(0, TEXT_LINES).join('\n').slice(0, TEXT_CHARACTERS);
  return excerpt === lines.join('\n') ? excerpt : `${excerpt}\n…`;
}

function pageHtml(page: SummaryPage): string {
  return 'text' in page
    ? `<p class="text">${escapeHtml(excerptOf(page.text))}</p>`
    : `<div class="page"><img alt="" src="${escapeHtml(page.dataUri)}"></div>`;
}

export function summaryHtml({ language, title, heading, contactLines, facts, page }: Summary): string {
  const rows = facts.map(
    ({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  const figure =
    page &&
    `<figure><figcaption class="overline">${escapeHtml(page.caption)}</figcaption>${pageHtml(page)}</figure>`;

  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
</head>
<body><main>
<header>
<p class="overline">${escapeHtml(title)}</p>
<h1>${escapeHtml(heading)}</h1>
<p>${escapeHtml(contactLines.join('\n'))}</p>
</header>
<table>${rows.join('\n')}</table>
${figure ?? ''}
</main></body>
</html>`;
}
