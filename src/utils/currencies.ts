import { wordSet } from './wordSet';

/** ISO 4217's currencies, and the former ones that old European receipts are in. */
export const CURRENCIES = wordSet(`
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF
  CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG
  HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA
  MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD
  RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD
  UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG
  ATS BEF DEM FRF HRK LUF NLG`);

const WITHOUT_CENTS = wordSet('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');

export function hasCents(currency: string): boolean {
  return !WITHOUT_CENTS.has(currency);
}

/** In lower case. Where a sign stands for several currencies, the likeliest comes first. */
const SIGNS = new Map(
  Object.entries({
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP',
    $: 'USD CAD AUD NZD SGD HKD MXN',
    us$: 'USD',
    $us: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    $ca: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    hk$: 'HKD',
    s$: 'SGD',
    r$: 'BRL',
    '¥': 'JPY CNY',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    fr: 'CHF',
    sfr: 'CHF',
    kr: 'SEK DKK NOK ISK',
    zł: 'PLN',
    kč: 'CZK',
    ft: 'HUF',
  }),
);

/** The currencies that a code or a sign may stand for. None if it is neither. */
export function currenciesMarkedBy(mark: string): string[] {
  const code = mark.toUpperCase();
  return CURRENCIES.has(code) ? [code] : (SIGNS.get(mark.toLowerCase().replace(/\.$/, ''))?.split(' ') ?? []);
}
