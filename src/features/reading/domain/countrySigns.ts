export interface Country {
  code: string;
  currency: string;
  /** `either` where both orders are in daily use. */
  dateOrder: 'dayFirst' | 'monthFirst' | 'either';
  /** Patterns for folded text. `habit` is a wording or a format that some other countries share. */
  signs: Partial<
    Record<'money' | 'dialling' | 'domain' | 'taxNumber' | 'postcode' | 'place' | 'tax' | 'habit', RegExp>
  >;
}

const US_STATES =
  'a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]';
const US_STATE_NAMES =
  `alabama alaska arizona arkansas california carolina colorado connecticut dakota delaware florida
  georgia new.hampshire hawaii idaho illinois indiana iowa kansas kentucky louisiana maine maryland massachusetts michigan
  minnesota mississippi missouri montana nebraska nevada new.jersey new.mexico new.york ohio oklahoma oregon pennsylvania
  rhode.island tennessee texas utah vermont virginia washington wisconsin wyoming`.replace(/\s+/g, '|');

export const POSTCODES = {
  british: /\b[a-pr-uwyz][a-hk-y]?\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}\b/,
  american: new RegExp(String.raw`[a-z.1][, ]+(?:${US_STATES}|${US_STATE_NAMES})[,.\s]*\d{5}(?:-?\d{4})?\b`),
  australian: /\b(?:nsw|vic|qld|tas|act|sa|wa|victoria|queensland),? \d{4}\b/,
  canadian: /\b[abceghj-nprstvxy][\dio][a-z][ .]?[\do][a-z]\d\b/,
};

const CANADIAN_AREAS =
  '204|226|236|249|250|289|306|343|365|403|416|418|431|437|438|450|506|514|519|579|581|587|604|613|639|647|705|709|778|780|807|819|825|867|873|902|905';
/** The two countries share one plan of numbers, and those that are free to call. */
const phoneIn = (areas: string): RegExp =>
  new RegExp(String.raw`\b(?:${areas}|8(?:00|33|44|55|66|77|88))(?:\) ?|[.-] ?)\d{3}[ .-]\d{4}\b`);
const NORTH_AMERICAN_DATE =
  /\d\/\d\d.{0,6}\d:\d\d(?::\d\d)? ?[ap]m\b|\b(?:0?\d|1[0-2])\/(?:1[3-9]|[23]\d)\/(?:20)?\d\d\b/;
const EURO = /€|\beur(?![a-z])/;

// prettier-ignore
export const COUNTRIES: readonly Country[] = [
  { code: 'DE', currency: 'EUR', dateOrder: 'dayFirst', signs: {
    money: EURO, dialling: /\+49/, domain: /[a-z]\.de\b/, taxNumber: /\bde ?\d{3} ?\d{3} ?\d{3}\b/,
    place: /\b\d{5} (?:berlin|hamburg|munchen|munich|koln|frankfurt)\b/, habit: /\bust[ .-]*id|\btse\b|girocard/ } },
  { code: 'AT', currency: 'EUR', dateOrder: 'dayFirst', signs: {
    money: EURO, dialling: /\+43/, domain: /[a-z]\.at\b/, taxNumber: /\batu ?\d/,
    place: /\b\d{4} (?:wien|graz|linz|salzburg|innsbruck)\b/, postcode: /\ba-\d{4} [a-z]/, habit: /bankomat/ } },
  { code: 'CH', currency: 'CHF', dateOrder: 'dayFirst', signs: {
    money: /\bchf|\bfr\.? ?\d+\.[\d-]/, dialling: /\+41/, domain: /[a-z]\.ch\b/, taxNumber: /\bche?[- ]\d{3}/,
    place: /\b\d{4} (?:zurich|bern|basel|luzern|geneve|lausanne)\b/, postcode: /\bch-\d{4} [a-z]/,
    tax: /\b(?:7[.,][67]|8[.,]1|2[.,][456])0? ?%/, habit: /\btwint\b|\b0\d\d \d{3} \d\d \d\d\b/ } },
  { code: 'FR', currency: 'EUR', dateOrder: 'dayFirst', signs: {
    money: EURO, dialling: /\+33/, domain: /[a-z]\.fr\b/, taxNumber: /\bsire[tn]|\brcs\b|\bfr ?\d\d(?: ?\d{3}){3}\b/,
    place: /\b\d{5} (?:paris|lyon|marseille|toulouse|lille)\b|\bcedex\b/, habit: /\b0\d(?:[ .]\d\d){4}\b/ } },
  { code: 'BE', currency: 'EUR', dateOrder: 'dayFirst', signs: {
    money: EURO, dialling: /\+32/, domain: /[a-z]\.be\b/, taxNumber: /\bbe ?0\d{3}/, tax: /\bbtw\b|\btvac\b/,
    place: /\bbruxelles\b|\bliege\b/, habit: /bancontact/ } },
  { code: 'GB', currency: 'GBP', dateOrder: 'dayFirst', signs: {
    money: /£|\bgbp/, dialling: /\+44/, domain: /\.uk\b/, postcode: POSTCODES.british, tax: /\bvat\b/,
    taxNumber: /\bgb ?\d{3}|\bvat\b[a-z .:#]*\d{3} ?\d{2}(?: ?\d){4}\b/,
    place: /\b(?:london|england|scotland|wales|united kingdom)\b/, habit: /\b0[1238]\d{1,3} \d{3,4} ?\d{3,4}\b/ } },
  { code: 'IE', currency: 'EUR', dateOrder: 'dayFirst', signs: {
    money: EURO, dialling: /\+353/, domain: /[a-z]\.ie\b/, taxNumber: /\b(?:ie ?|vat\b.{0,8})\d{7}[a-w][a-i]?\b/,
    place: /\bireland\b|\bdublin(?!,? ?(?:oh|ca))\b|\bco\.? (?:dublin|cork|galway)/, tax: /\bvat\b/ } },
  { code: 'US', currency: 'USD', dateOrder: 'monthFirst', signs: {
    money: /\$|\busd/, dialling: phoneIn(String.raw`(?!${CANADIAN_AREAS})\d{3}`), postcode: POSTCODES.american,
    place: new RegExp(String.raw`\b(?:united states|usa|${US_STATE_NAMES})\b|[a-z], ?(?:${US_STATES})(?![\w .])`),
    tax: /sales tax|\btax\b[^a-z\n]*\d\.\d\d/,
    habit: NORTH_AMERICAN_DATE } },
  { code: 'CA', currency: 'CAD', dateOrder: 'either', signs: {
    money: /\$|\bcad\b/, dialling: phoneIn(CANADIAN_AREAS), domain: /[a-z]\.ca\b/, taxNumber: /rt ?0001|\b(?:hst|tps|tvq)\b|\binterac\b|cdn ?\$|\bcad\b/,
    postcode: POSTCODES.canadian, place: /\b(?:canada|quebec|montreal|toronto|ontario|vancouver|alberta|qc)\b|[a-z],? (?:on|bc|ab|mb|ns) [a-z]\d[a-z]/,
    tax: /\bt\.?p\.?s\b|\bt\.?[vu]\.?q\b|\b[ghpq]st\b/, habit: NORTH_AMERICAN_DATE } },
  { code: 'AU', currency: 'AUD', dateOrder: 'dayFirst', signs: {
    money: /\$|\baud\b/, dialling: /\+61/, domain: /\.au\b/, taxNumber: /\babn\b/, postcode: POSTCODES.australian,
    place: /\b(?:australia|sydney|melbourne|brisbane)\b/, tax: /\bgst\b/, habit: /\beftpos\b/ } },
  { code: 'NZ', currency: 'NZD', dateOrder: 'dayFirst', signs: {
    money: /\$|\bnzd\b/, dialling: /\+64/, domain: /\.nz\b/, place: /\b(?:new zealand|auckland|christchurch)\b/,
    tax: /\bgst\b/, habit: /\beftpos\b/ } },
  { code: 'SG', currency: 'SGD', dateOrder: 'dayFirst', signs: {
    money: /\$|\bsgd\b/, dialling: /\+65/, domain: /\.sg\b/, postcode: /\bsingapore \d{6}\b/, place: /\bsingapore\b/,
    tax: /\bgst\b/ } },
  { code: 'IN', currency: 'INR', dateOrder: 'dayFirst', signs: {
    money: /₹|\binr\b|\brs\b/, dialling: /\+91/, domain: /[a-z]\.in\b/, taxNumber: /\bgstin\b/, tax: /\b[csi]gst\b/,
    place: /\b(?:india|delhi|mumbai|bengaluru|bangalore|chennai)\b/, habit: /\brupees\b|\bpvt\b/ } },
  { code: 'PK', currency: 'PKR', dateOrder: 'dayFirst', signs: {
    money: /\bpkr\b|\brs\b/, dialling: /\+92/, domain: /\.pk\b/, place: /\b(?:pakistan|karachi|lahore)\b/ } },
  { code: 'MY', currency: 'MYR', dateOrder: 'dayFirst', signs: {
    money: /\brm\b|\brm\d/, dialling: /\+60/, taxNumber: /\bsdn\.? ?bhd/, place: /\bjalan\b|\bjln\b/, tax: /\bgst\b/ } },
];
