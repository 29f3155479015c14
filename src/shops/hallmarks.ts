/** What gives a chain away where its name is only in a logo: slogans, loyalty cards, own goods, order numbers. */
const HALLMARKS: Record<string, string> = {
  Amazon: String.raw`(?<![\d-])(?:\d{3}|d01)-\d{7}-\d{7}(?![\d-])`,
  eBay: String.raw`(?<![\d-])\d\d-\d{5}-\d{5}(?![\d-])`,
  Auchan: 'waaoh',
  Bauhaus: "wenn'?s gut werden muss",
  Boots: 'advantage card',
  'Burger King': 'whopper',
  'Canadian Tire': 'triangle rewards',
  Coop: 'supercard|superpunkte',
  Costco: 'kirkland',
  'CVS Pharmacy': 'extracare|extrabucks',
  dm: 'hier bin ich mensch|dmbio|balea',
  EDEKA: 'wir lieben lebensmittel|gut ?& ?gunstig',
  Hornbach: 'immer was zu tun',
  Lidl: 'lidl plus|lidl lohnt',
  'Marks & Spencer': 'sparks card',
  "McDonald's": "lovin'? it|mcdvoice|big mac|mcflurry|mcnuggets|mcchicken",
  Migros: 'cumulus|m-budget',
  Rossmann: 'isana|enerbio',
  "Sainsbury's": 'good food for all of us|live well for less',
  Starbucks: 'frappuccino',
  Target: 'expect more.{1,3}pay less|redcard',
  Tesco: 'clubcard|every little helps',
  'The Home Depot': 'how doers get more done|more saving.{1,3}more doing',
  Walmart: 'save money.{1,3}live better',
};

const NAMES = Object.keys(HALLMARKS);
const ANY_HALLMARK = new RegExp(
  Object.values(HALLMARKS)
    // OCR cannot tell these three apart.
    .map((marks) => `(${marks.replace(/[il]/g, '[il1]')})`)
    .join('|'),
);

/** The name of the chain that a folded text has a hallmark of. */
export function chainWithHallmark(folded: string): string | undefined {
  return NAMES[ANY_HALLMARK.exec(folded)?.slice(1).findIndex(Boolean) ?? -1];
}
