export { proposeForName, proposeMerchant, resolveMerchant } from './merchantMatching';
export { listMerchantNames } from './merchantStore';
export { correctMisnamed, listMisnamed, type Misnamed } from './misnamed';
export { sellerContactOf, type SellerContact } from './sellerContact';
export { findTwins } from './twins';
