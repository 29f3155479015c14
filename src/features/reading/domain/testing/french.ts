import type { Sample } from './read';

export const FRENCH: Sample[] = [
  [
    'a hypermarket with a loyalty purse',
    `
E.LECLERC
SAS VALDIS
Route de Nantes
85000 LA ROCHE SUR YON
TEL : 02.61.91.00.10
Caisse 012-0045  14 janvier 2026 18:22
Ticket 14/01/26 0 1A2B 03400
>> EPICERIE
CAFE MOULU 2X250G          6.45
PATES COQUILLETTES
   3 X 0.95€               2.85
>> BAZAR
POELE INOX 28CM           24.90
Total 5 articles          34.20
Bon immediat               2.00
Reste a payer             32.20
CB                        32.20
Ancien solde              48.12
Vos gains du jour          1.20
Nouveau solde             49.32`,
    {
      merchant: 'E.Leclerc',
      product: 'Poele Inox 28CM',
      amount: '32.20',
      currency: 'EUR',
      date: '2026-01-14',
      phone: '02.61.91.00.10',
    },
  ],
  [
    'a supermarket with discounts after the total',
    `
Carrefour market
MARKET LYON CROIX ROUSSE
Tel 04 65 71 00 20
DESCRIPTION        QTE   MONTANT
*EMMENTAL RAPE 200G        2,15€
*SAUMON FUME 4TR   2x5,49 10,98€
LIQUIDE VAISSELLE          1,89€
TARTE AUX POMMES           4,50€
TOTAL AVANT REMISES       19,52€
REMISE IMMEDIATE          -2,75€
5 ARTICLE(S) TOTAL A PAYER 16,77€
CARTE BANCAIRE EMV  EUR   16,77€
0412 003 000221 21/02/2026 12:05:44`,
    { product: 'Saumon Fume 4TR', amount: '16.77', date: '2026-02-21' },
  ],
  [
    'a DIY shop with the legal guarantee notice',
    `
LEROY MERLIN
Magasin de Tours
ZAC des Peupliers
37100 Tours
VENTE
H 3276000000017
PERCEUSE PERCUSSION 850W      69.90
 Dt Ecopart. unit. DEEE 0.42
H 3276000000024
LOT 5 FORETS BETON             8.50
TOTAL (EUR)                   78.40
CARTE BANCAIRE                78.40
H TVA 20.00% : 13.07  HT : 65.33
Les biens bénéficient d'une garantie
légale de conformité d'une durée
minimale de 2 ans.
Vous avez 6 mois pour changer d'avis
021-1004-7781 11/04/2026 10:31`,
    {
      merchant: 'Leroy Merlin',
      product: 'Perceuse Percussion 850W',
      amount: '78.40',
      date: '2026-04-11',
      warrantyMonths: undefined,
      returnDays: 182,
    },
  ],
  [
    'a brasserie that splits the bill',
    `
LE PETIT ZINC
Brasserie - Bar
18, rue des Carmes
45000 ORLEANS
Siret 000 123 456 00017
TABLE 12   3 COUVERTS
Note n° 20418
Sam 16 Mai 2026  21h42
2 Entrecote frites  22,00   44,00
1 Salade chevre             14,50
1 Pichet 50cl               11,00
        HT     TVA     TTC
10%   53,18   5,32   58,50
20%    9,17   1,83   11,00
TOTAL              69,50 €
Soit par couvert   23,17
Titre restaurant   19,00
CB                 50,50
Logiciel Zelty www.zelty.fr`,
    {
      merchant: 'Le Petit Zinc',
      product: 'Entrecote frites',
      amount: '69.50',
      date: '2026-05-16',
      orderNumber: '20418',
      website: undefined,
      address: '18, rue des Carmes, 45000 Orleans',
    },
  ],
  [
    'a bank card slip',
    `
CARTE BANCAIRE
SANS CONTACT
CREDIT AGRICOLE
A0000000421010
CB
LE 03/03/26 A 08:12:45
BOULANGERIE MARTEAU
35000 RENNES
1234567 00012345600017
############1234
001 000012 45 C
MONTANT
7,40 EUR
DEBIT
TICKET CLIENT
A CONSERVER`,
    { merchant: 'Boulangerie Marteau', amount: '7.40', date: '2026-03-03', product: undefined },
  ],
  [
    'a pharmacy with a refunded share',
    `
PHARMACIE DE LA GARE
Dr Claire Roux
2 av. Jean Jaures
21000 DIJON
Tel: 03 53 01 00 30
Ticket N° 445120 du 09/02/2026
1 DOLIPRANE 1000MG CPR 8     2,18
1 THERMOMETRE FRONTAL       29,90
Total TTC                   32,08
Dont TVA                     5,03
Especes                     40,00
Rendu                        7,92`,
    {
      merchant: 'Pharmacie de la Gare',
      product: 'Thermometre Frontal',
      amount: '32.08',
      orderNumber: '445120',
      date: '2026-02-09',
    },
  ],
  [
    'a fuel pump ticket',
    `
TotalEnergies
RELAIS DES LANDES
A63 40530 LABENNE
Date 02-08-2025 14:20:11
Pompe        5
Carburant    Gazole
Quantite  =  48,20 L
Prix unit. = 1,789 EUR
MONTANT REEL
   86,23 EUR
TVA 20,00% = 14,37 EUR
Net        = 71,86 EUR`,
    { merchant: 'TotalEnergies', amount: '86.23', date: '2025-08-02' },
  ],
  [
    'a Belgian slip',
    `
Électro Dewael SPRL
Chaussée de Wavre 210
1050 Ixelles
TVA BE 0000.111.222
Ticket 7/00912     06/12/2025 15:02
Aspirateur balai V8   1   249,00
Recupel               1     1,00
Total TVAC                250,00
Bancontact                250,00
Garantie : 2 ans pièces et main d'oeuvre
Echange dans les quinze jours`,
    {
      merchant: 'Électro Dewael',
      product: 'Aspirateur balai V8',
      amount: '250.00',
      warrantyMonths: 24,
      returnDays: 15,
      address: 'Chaussée de Wavre 210, 1050 Ixelles',
      vatNumber: 'BE0000111222',
    },
  ],
  [
    'a Quebec slip with the year first',
    `
Quincaillerie Tremblay
455, boul. Saint-Joseph
Gatineau (Québec) J8Y 3Z1
(819) 555-0142
PELLE A NEIGE        24,99 $
SEL 10KG              8,49 $
SOUS-TOTAL           33,48 $
TPS 5%                1,67 $
TVQ 9,975%            3,34 $
TOTAL                38,49 $
INTERAC              38,49 $
2026/01/08 09:15`,
    {
      merchant: 'Quincaillerie Tremblay',
      amount: '38.49',
      currency: 'CAD',
      date: '2026-01-08',
      phone: '(819) 555-0142',
    },
  ],
  [
    'euro signs read as letters and digits',
    `
Intermarche
SUPER
LAIT DEMI ECREME   1,05e A
ROTI DE PORC       8,726
CAMEMBERT          2,19E A
T0TAL             11,966
CB EMV            11,96E
Nombre d'articles 3
16:40:02 7/03/2026`,
    { product: 'Roti de Porc', amount: '11.96', currency: 'EUR', date: '2026-03-07' },
  ],
  [
    'a shop that is named only in its thanks',
    `
Bienvenue !
Ticket de caisse
12.06.2026 11:20
Bougie parfumée    1    18,00
Carte postale      2     3,00
Net à payer             21,00
Chèque                  21,00
Merci de votre visite chez Lune & Lin
Ni repris ni échangé`,
    { merchant: 'Lune & Lin', product: 'Bougie parfumée', amount: '21.00', returnDays: 0 },
  ],
  [
    'a web shop’s invoice with the buyer first',
    `
Mme Léa Exemple                                                  FACTURE N° FC-2026-00871
4 impasse des Lilas                                              Date de facturation : 2 févr. 2026
33000 Bordeaux                                                   Commande n° 5512908 du 30 janv. 2026

Référence   Désignation                               Qté    PU TTC     Total TTC
LV-8841     Lave-linge hublot Aqualis 9 kg            1      449,99 €   449,99 €
            Garantie fabricant 2 ans, pièces détachées disponibles 10 ans
SRV-01      Livraison et installation                 1       29,99 €    29,99 €
                                                      Total HT          399,98 €
                                                      TVA 20 %           80,00 €
                                                      Total TTC         479,98 €
Payé en 4 fois : 4 mensualités de 120,00 €
Vous disposez de 14 jours à compter de la réception pour exercer votre droit de rétractation.
Ménagia SAS au capital de 50 000 € - 12 quai du Port, 13002 Marseille - RCS Marseille 000 987 654
service@menagia.example - 04 65 71 00 40`,
    {
      merchant: 'Ménagia',
      product: 'Lave-linge hublot Aqualis 9 kg',
      amount: '479.98',
      date: '2026-02-02',
      orderNumber: '5512908',
      warrantyMonths: 24,
      returnDays: 14,
      address: '12 quai du Port, 13002 Marseille',
      email: 'service@menagia.example',
      phone: '04 65 71 00 40',
    },
  ],
  [
    'a clothes shop with a voucher for next time',
    `
KIABI
la mode à petits prix
C.Cial Grand Sud
34970 LATTES
JEAN SLIM          15,00
PARKA ENFANT       35,00
  Promo -30%      -10,50
TOTAL EUR          39,50
Carte Bleue        39,50
Le 18/10/25 à 16:03 Caisse 3
Echange ou remboursement sous 1 mois
BON D'ACHAT 10,00 €
dès 50,00 € d'achat
valable du 01/11/25 au 30/11/25`,
    { merchant: 'Kiabi', product: 'Parka Enfant', amount: '39.50', date: '2025-10-18', returnDays: 30 },
  ],
];
