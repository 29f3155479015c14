import { wordSet } from '@/src/utils/wordSet';

// Companies that stand between a shop and its customer. Their names and domains tell nothing about the shop.
// A name here is a domain without its ending, and so also a `nameKey`.

/** They sell for others, and are also merchants themselves. */
export const MARKETPLACES = wordSet(`
  amazon ebay etsy aliexpress alibaba temu vinted rakuten cdiscount manomano backmarket kleinanzeigen
  leboncoin willhaben ricardo discogs depop refurbed hood lieferando deliveroo ubereats justeat wolt`);

export const PAYMENT_PROVIDERS = wordSet(`
  paypal klarna stripe sumup zettle izettle squareup adyen mollie payone telecash concardis worldline worldpay
  ingenico verifone nexi unzer computop ratepay riverty afterpay clearpay payplug lyra payzen monext twint
  paddle visa mastercard maestro girocard americanexpress cartebancaire applepay googlepay amazonpay sofort`);

/** Mail, search, social networks, file hosts, mailing services, link shorteners, carriers and shop software. */
export const SERVICES = wordSet(`
  gmail googlemail outlook hotmail live msn office365 sharepoint icloud yahoo ymail aol gmx t-online
  freenet arcor posteo mailbox protonmail proton tutanota wanadoo laposte neuf bbox skynet bluewin hispeed aon
  chello btinternet comcast eircom sympatico zoho yandex fastmail deref-gmx deref-web deref-mail deref-1und1
  google bing duckduckgo ecosia qwant startpage ampproject facebook instagram messenger whatsapp twitter
  tiktok youtube pinterest linkedin reddit telegram snapchat dropbox wetransfer
  sendgrid list-manage mailchimp mandrillapp mailgun mailjet klaviyo klclick klclick1 klclick2 klclick3
  awstrack exacttarget exct sparkpostmail hubspotlinks brevo sendibt2 sendibt3 emarsys rs6 createsend
  urldefense proofpoint mimecast mimecastprotect cudasvc trendmicro slack-redir awin1 doubleclick googleadservices
  bitly tinyurl rebrandly shorturl trustpilot trustedshops idealo
  dhl dpd ups fedex usps gls-group gls-pakete myhermes evri royalmail colissimo chronopost mondialrelay bpost
  postnl parcellab aftership narvar sendcloud 17track parcelsapp
  shopify myshopify woocommerce prestashop shopware wix squarespace jimdo ecwid bigcommerce lightspeed`);

/** Makers of tills and card terminals, carriers and networks, as receipts print them beside the shop's own name. */
export const BYSTANDERS = wordSet(`
  sumup zettle worldpay worldline verifone ingenico adyen stripe squareup elavon moneris barclaycard telecash
  payone concardis hobex clover toasttab lightspeed shopify vectron orderbird gastrofix fiskaly zelty popina
  l'addition cashpad tiller hiboutik dhl hermes dpd ups fedex royalmail colissimo chronopost
  facebook instagram twitter tripadvisor youtube fsc`);

/** Services whose name alone is too common a word. */
export const SERVICE_DOMAINS = wordSet(`
  web.de mail.de email.de online.de mail.com me.com mac.com pm.me orange.fr free.fr sfr.fr telenet.be pt.lu
  bit.ly t.co x.com t.me t.ly wa.me fb.me fb.com m.me goo.gl g.co g.page ow.ly is.gd rb.gy buff.ly cutt.ly
  tiny.cc rebrand.ly lnkd.in linktr.ee youtu.be pin.it redd.it 1drv.ms aka.ms mailchi.mp s.id t1p.de
  office.com office.net threads.net threads.com shop.app app.link page.link onelink.me adj.st go.link sng.link href.li square.link`);

/** Platforms that give each shop a subdomain, beyond those on the public suffix list. */
export const SHOP_HOSTS = wordSet(`
  myshopify.com mybigcommerce.com bigcartel.com squarespace.com square.site company.site ecwid.com
  sumupstore.com sumup.link jimdosite.com jimdofree.com jimdo.com wixsite.com weebly.com wordpress.com
  webshopapp.com shoplightspeed.com storenvy.com gumroad.com lemonsqueezy.com myspreadshop.de sellfy.store
  myshopware.com shopware.store epages.com wizishop.com mywizi.com oxatis.com webnode.page odoo.com
  aftership.com narvar.com`);

export function isIntermediary(key: string): boolean {
  return MARKETPLACES.has(key) || PAYMENT_PROVIDERS.has(key);
}
