import { brandStarting, type Brand } from './brands';
import { beforeLegalForm, nameKey, nameWords } from './nameKey';

const keySet = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/).flatMap(nameWords));

/** Words that a chain adds to its name for a company, a country or a branch. */
const ADDITIONS = keySet(`
  deutschland germany österreich austria schweiz suisse switzerland france belgium belgique luxembourg uk gb
  ireland usa us canada europe europa eu international retail stores store shop online onlineshop marketplace
  distribution sales payments services vertrieb vertriebs handel handels handelsgesellschaft warenhandel
  dienstleistung stiftung group gruppe groupe filiale fil niederlassung magasin branch markt nr no city
  berlin hamburg münchen köln frankfurt stuttgart düsseldorf leipzig dortmund essen bremen dresden hannover
  nürnberg duisburg bochum wuppertal bielefeld bonn münster mannheim karlsruhe augsburg wiesbaden aachen kiel
  wien graz linz salzburg innsbruck zürich genève basel bern lausanne paris marseille lyon toulouse nice nantes
  montpellier strasbourg bordeaux lille rennes bruxelles liège london birmingham manchester glasgow leeds
  liverpool bristol edinburgh dublin`);

/** A trade counts only beside a chain of that trade: "Müller Elektro" is not the chemist's. */
const TRADE_WORDS: Record<string, ReadonlySet<string>> = {
  electronics: keySet('tv hifi elektro electro electronic electronics foto computer handelsges e business'),
  supermarket: keySet('supermarkt supermarket supermarkets supermarché hypermarché center lebensmittel'),
  doityourself: keySet('baumarkt bau gartenmarkt heimwerkermärkte bricolage'),
  chemist: keySet('drogerie drogeriemarkt'),
  furniture: keySet('einrichtungshaus möbel möbelhaus meubles'),
  fuel: keySet('tankstelle station service'),
};

/** The chain that a name means, if the rest of the name only says which company or branch of it. */
export function chainOf(name: string): Brand | undefined {
  const whole = brandStarting(name);
  if (!whole || whole.rest.length === 0) return whole?.brand;
  const { brand, rest = [] } = brandStarting(beforeLegalForm(name)) ?? {};
  const isAddition = (word: string): boolean =>
    /^\d+$/.test(word) || ADDITIONS.has(word) || Boolean(brand && TRADE_WORDS[brand.kind]?.has(word));
  return rest.every(isAddition) ? brand : undefined;
}

/** Equal for the names of one shop. A name without letters or digits has none. */
export function shopKey(name: string): string {
  return nameKey(chainOf(name)?.name ?? name);
}

/** Two different chains. "Carrefour" and "Carrefour Market" are not rivals. */
export function areRivals(one: string, other: string): boolean {
  const [first, second] = [one, other].map((name) => chainOf(name)?.name);
  return first !== undefined && second !== undefined && nameWords(first)[0] !== nameWords(second)[0];
}

/** What a reader can mistake for a name at the top of any shop's receipt. */
const COMMON_WORDS = keySet(`
  rechnung quittung kassenbon kassenzettel bon beleg kundenbeleg kaufbeleg lieferschein bestellung kopie
  bestellbestätigung auftragsbestätigung kartenzahlung willkommen herzlich vielen dank danke für ihr ihre ihren
  einkauf summe gesamt datum kasse kunde seite herr frau firma filiale markt laden bäckerei apotheke tankstelle
  invoice receipt tax sales order confirmation customer copy welcome to thank thanks you your for total date
  page cash card bill store shop market pharmacy bakery restaurant cafe bar hotel supermarket online
  facture ticket de caisse reçu commande client duplicata bienvenue bonjour merci votre visite magasin boutique
  boulangerie pharmacie tabac presse supermarché eur euro tel
  netto brutto net next real super express plus action extra combi point select carry bonus`);

export function isCommonWording(name: string): boolean {
  return nameWords(name).every((word) => COMMON_WORDS.has(word) || /^(\d+|.)$/.test(word));
}
