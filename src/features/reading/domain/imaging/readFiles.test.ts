import { turned } from './placement';
import { readFiles } from './readFiles';
import { placeTextLayer } from './textLayer';

const run = (text, x, y, more = {}) => ({
  text,
  x,
  y,
  angle: 0,
  length: 5 * text.length,
  fontSize: 10,
  fontWidth: 10,
  ...more,
});
const layerOf = (runs) => ({ width: 600, height: 800, runs });
const typeset = (lines, styleOf = (_row) => ({})) =>
  layerOf(lines.map((line, row) => run(line, 50, 100 + 20 * row, styleOf(row))));
const textsOf = ({ blocks }) => blocks.map(({ text }) => text);

const TERMS = Array(10).fill('Es gelten unsere Bedingungen.');
const invoice = (total) => [
  'Papeterie Sommer GmbH',
  'Rechnungsdatum: 08.01.2024',
  `Gesamtbetrag ${total} €`,
  ...TERMS,
];

/** Reads a PDF whose pages have these layers, and on which OCR sees a total of 99.00. */
async function readPdf(layers, { hasArtwork = true } = {}) {
  const drawn = [];
  const engines = {
    openPdf: async () => ({
      pageCount: layers.length,
      textLayer: async (page) => layers[page] ?? Promise.reject(new Error('Bad page')),
      hasArtwork: async () => hasArtwork,
      embeddedXml: async () => [],
      draw: async (page) => drawn.push(page),
      close: async () => {},
    }),
    recognisePicture: async () => placeTextLayer(typeset(invoice('99,00'))),
  };
  const sources = [{ kind: 'pdf', localPath: 'a.pdf', pageCount: layers.length }];
  const { result, faults } = await readFiles(engines, sources, { today: '2024-06-01' });
  return { fields: result.fields, drawn, faults };
}

describe('a text layer', () => {
  test('joins letters into words, keeps columns apart and drops overprinting', () => {
    const letters = [...'Total'].map((letter, index) => run(letter, 50 + 5 * index, 100));
    const runs = [run('9,99', 300, 100), run('9,99', 300.3, 100), run('TTC', 78, 100), ...letters];
    expect(textsOf(placeTextLayer(layerOf(runs)))).toEqual(['Total TTC', '9,99']);
  });

  test.each([1, 2, 3])('is set upright by %i quarter turns', (turns) => {
    const angle = (-turns * Math.PI) / 2;
    const runs = ['first', 'second'].map((text, row) => {
      const { x, y } = turned({ x: 0, y: 20 * row }, angle);
      return run(text, 300 + x, 400 + y, { angle });
    });
    const placed = placeTextLayer(layerOf(runs));
    expect([placed.quarterTurns, ...textsOf(placed)]).toEqual([turns, 'first', 'second']);
  });

  test('puts a line in the margin last and leaves a watermark out', () => {
    const runs = [
      run('HRB 1', 20, 90, { angle: -Math.PI / 2 }),
      run('COPY', 99, 400, { angle: -0.7 }),
      run('Rechnung 2024', 50, 100),
    ];
    expect(textsOf(placeTextLayer(layerOf(runs)))).toEqual(['Rechnung 2024', 'HRB 1']);
  });
});

describe('a PDF', () => {
  test('is read from a sound layer without being drawn, with places in fractions of the page', async () => {
    const { fields, drawn } = await readPdf([typeset(invoice('12,50'))]);
    expect([fields.amount.value, drawn]).toEqual([1250, []]);
    expect(fields.amount.place.frame.top).toBeCloseTo(132 / 800);
  });

  test.each([
    ['missing', layerOf([])],
    ['garbled', typeset(TERMS.map(() => '\u0001\u0002 \u0003\u0004\u0005'))],
    [
      'shifted to other letters',
      typeset(TERMS.map(() => 'Hv jhowhq xqvhuh Ehglqjxqjhq'.replace(/[aeiou]/gi, 'k'))),
    ],
    ['thin', typeset(['Scanned by a phone'])],
    ["a scanner's own", typeset(invoice('12,50'), (row) => ({ fontWidth: 9 + row / 7 }))],
    ['without the purchase', typeset(TERMS)],
  ])('is read by OCR where its layer is %s', async (_, layer) => {
    const { fields, drawn } = await readPdf([layer]);
    expect([fields.amount.value, drawn]).toEqual([9900, [0]]);
  });

  test('needs no OCR for a short last page without artwork', async () => {
    const { drawn } = await readPdf([typeset(invoice('12,50')), typeset(['Seite 2 von 2'])], {
      hasArtwork: false,
    });
    expect(drawn).toEqual([]);
  });

  test('is still read when one page is broken', async () => {
    const { fields, faults } = await readPdf([undefined, typeset(invoice('12,50'))]);
    expect([fields.amount.value, fields.amount.place.page, faults.length]).toEqual([1250, 1, 1]);
  });
});
