import { brandAtHost, brandNamed, brandStarting } from './brands';
import { nameKey } from './nameKey';

describe('nameKey', () => {
  it.each([
    ['MEDIA MARKT GmbH', 'MediaMarkt'],
    ['www.mediamarkt.de', 'Media-Markt'],
    ['MUELLER Ltd. & Co. KG', 'Müller'],
    ['S.A.R.L. Vélo Exemple', 'Velo Exemple S.à r.l.'],
    ['Elektro Muster e. K.', 'Elektro Muster'],
    ['Marks and Spencer p.l.c.', 'Marks & Spencer'],
    ["McDONALD'S", 'McDonald’s'],
  ])('is the same for "%s" and "%s"', (one, other) => {
    expect(nameKey(one)).toBe(nameKey(other));
  });

  it.each([
    ['Muster GmbH', 'Beispiel GmbH'],
    ['OTTO', 'Otto-Hahn-Str.'],
    ['Bauer', 'Baur'],
    ['Co-op', 'Op'],
    ['SAS', 'GmbH'],
    ['無印良品', '優衣庫'],
  ])('differs for "%s" and "%s"', (one, other) => {
    expect(nameKey(one)).not.toBe(nameKey(other));
  });
});

describe('the brand list', () => {
  it('finds a brand by any printed spelling', () => {
    expect(brandNamed('MEDIA MARKT')).toMatchObject({ name: 'MediaMarkt', kind: 'electronics' });
    expect(brandNamed('dm-drogerie markt GmbH + Co. KG')?.name).toBe('dm');
    expect(brandNamed('Radhaus Beispiel')).toBeUndefined();
    expect(brandNamed('')).toBeUndefined();
  });

  it('finds the longest brand at the start of a line', () => {
    expect(brandStarting('ALDI SÜD Köln')).toMatchObject({ brand: { name: 'Aldi Süd' }, rest: ['koln'] });
  });

  it('finds a brand by the end of a host name only', () => {
    expect(brandAtHost('www.diy.com')?.name).toBe('B&Q');
    expect(brandAtHost('amzn.eu')?.name).toBe('Amazon');
    expect(brandAtHost('amazon.de.example.com')).toBeUndefined();
    expect(brandAtHost('www.facebook.com')).toBeUndefined();
  });
});
