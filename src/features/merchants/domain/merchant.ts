export interface MerchantContact {
  address: string | null;
  phone: string | null;
  email: string | null;
  website: string | null;
}

export interface Merchant extends MerchantContact {
  id: string;
  name: string;
}
