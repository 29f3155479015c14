export { mailLink, type MailDraft } from './contactLinks';
export { sellerEvidenceOf, shopEvidenceOf, type ShopEvidence } from './evidence';
export { CONTACT_FIELDS, firstContact } from './merchant';
export { combineMerchants } from './merging';
