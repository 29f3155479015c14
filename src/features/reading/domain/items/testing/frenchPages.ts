import type { ItemSample } from './ItemSample';

export const FRENCH_PAGES: ItemSample[] = [
  [
    'a French order page with a seller line and suggestions',
    `
Mes commandes > Détail
Commande n° 9KQ4-22071 du 14 avril 2026

Livrée le 17 avril
     Liseuse Papyra 7 pouces étanche             159,99 €
     Vendu par Librio
     Dont éco-participation 0,07 €
     Quantité : 1

     Étui à rabat                                 24,99 €
     Vendu par Accessoria
     Quantité : 1

Sous-total                                       184,98 €
Frais de livraison                                Gratuit
Total TTC                                        184,98 €

Vous aimerez aussi
Liseuse Papyra Couleur                           239,99 €`,
    ['Liseuse Papyra 7 pouces étanche = 159.99', 'Étui à rabat = 24.99'],
  ],
  [
    'a French mail with a struck price on the same line',
    `
Bonjour Camille,
Merci pour votre commande !

Récapitulatif de votre commande

   Aspirateur balai sans fil Zéphyr V9
   Réf. 7741200
   Qté : 1
   349,00 €  279,00 €

   Robot pâtissier Mélo 5 L
   Réf. 5120988
   Qté : 1
   299,00 €

Livraison à domicile        9,90 €
Montant total             587,90 €`,
    ['Aspirateur balai sans fil Zéphyr V9 = 279.00', 'Robot pâtissier Mélo 5 L = 299.00'],
  ],
  [
    'a shop table with the price level with the middle of the name',
    `
Référence    Produit                        Prix unitaire   Quantité   Prix total
             Lampe de bureau articulée en
LB-204       laiton brossé avec variateur   89,00 €         1          89,00 €
             et abat-jour en verre

AM-011       Ampoule E27                     6,50 €         2          13,00 €

                                            Produits                  102,00 €
                                            Livraison                   7,90 €
                                            Total payé                109,90 €`,
    [
      'Lampe de bureau articulée en laiton brossé avec variateur et abat-jour en verre = 89.00',
      'Ampoule E27 = 13.00',
    ],
  ],
  [
    'a French app with size and colour under the name',
    `
18:27
Ma commande
En préparation

   Chaussures de randonnée imperméables
   Gris / 42
   1 x 74,99 €

   Chaussettes hautes
   Bleu / 39-42
   3 x 9,00 €

Total des articles      101,99 €
Point relais              2,90 €
Total                   104,89 €`,
    ['Chaussures de randonnée imperméables = 74.99', 'Chaussettes hautes = 27.00'],
  ],
  [
    'a French notice without prices',
    `
Votre colis arrive bientôt
Commande n° 55120-FR

Contenu du colis
1 x Cafetière à piston 8 tasses
1 x Moulin manuel

Suivre mon colis
Besoin d'aide ? Notre équipe vous répond du lundi au samedi.`,
    ['Cafetière à piston 8 tasses', 'Moulin manuel'],
  ],
  [
    'a refurbished phone with its IMEI',
    `
Facture n° 2026-77120
Désignation                              Qté     Prix TTC
Smartphone Orée 14 256 Go                1       489,00 €
État : Très bon état
IMEI : 356938035643809
Garantie commerciale 12 mois
Verre trempé                             1        14,90 €
Frais de service                                   5,99 €
Total TTC                                        509,89 €`,
    ['Smartphone Orée 14 256 Go = 489.00', 'Verre trempé = 14.90'],
  ],
  [
    'a French marketplace invoice with net and gross columns',
    `
Détails de la facture
Description                                    Qté   Prix unitaire   Taux TVA   Prix unitaire   Total
                                                     HT                         TTC             TTC
Perceuse visseuse sans fil 18 V avec deux      1     74,99 €         20 %       89,99 €         89,99 €
batteries et coffret
ASIN: B0C4471XQZ
Frais d'expédition                                   0,00 €                     0,00 €          0,00 €
                                                     Facture Total                              89,99 €`,
    ['Perceuse visseuse sans fil 18 V avec deux batteries et coffret = 89.99'],
  ],
];
