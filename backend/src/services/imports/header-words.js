import { fold } from '@field-service/rules';

const list = (text) => text.split(/,\s*/);

// For each field: words that may stand anywhere in a header, best first; words that must be the whole header;
// and words that rule a header out. All are folded.
const VOCABULARY = {
  lat: {
    within: list('lat, latitude, latitud, latitudine, breitengrad, breite, breedtegraad, enlem, szerokosc, широта'),
  },
  lng: {
    within: list(`lng, lon, long, longitude, longitud, longitudine, langengrad, laengengrad, lange, lengtegraad,
      boylam, dlugosc, долгота`),
  },
  north: { within: list('y, north, northing, norte, nord, hochwert') },
  east: { within: list('x, east, easting, este, est, ost, rechtswert') },
  name: {
    within: list(`name, sitename, nom, nombre, nome, naam, navn, namn, nimi, nazwa, nazev, adi, isim, ismi,
      bezeichnung, denominazione, denominacion, название`),
    whole: list('ad, site, title, label, libelle, rotulo, standort, station, facility, place, location, store'),
    never: list(`owner, operator, company, contact, manager, city, town, country, county, region, state, province,
      district, street, type, file, commune, il, ilce, bolge, mahalle`),
  },
  code: {
    within: list(`site code, site id, site number, site ref, location code, location id, asset code, asset id,
      asset number, store code, store number, code site, code du site, saha kodu, tesis kodu`),
    whole: list('code, ref, reference, kod, kodu, codigo, codice, kennung, referencia, код'),
  },
  type: {
    within: list(
      'type, typ, tipo, category, categorie, categoria, kategorie, kategori, turu, tipi, art der, energy source',
    ),
    whole: list(`kind, art, tur, tip, soort, rodzaj, тип, class, classe, clase, fuel, combustible, network, red, rede,
      rete, reseau, netz`),
  },
  region: {
    within: list(`region, regione, regiao, regio, bolge, bolgesi, province, provincia, provincie, bundesland,
      territory, wojewodztwo, district, bezirk, barrio, ilce, регион`),
    whole: list('area, zone, zona, state, county, il, departement, gebiet, gebied, distrito'),
    never: list('id, code, manager'),
  },
  address: {
    within: list(`address, adresse, adres, adresi, adress, direccion, domicilio, indirizzo, endereco, morada,
      anschrift, street, strasse, calle, rue, straat, ulica, addr, adr, dom, адрес`),
    never: list('email, mail, ip, web, mac, id, type, number, no'),
    // Of several addresses, the one that has been tidied or put together.
    prefer: /\b(full|complet|norm|standard|formatted)/,
  },
  notes: {
    within: list(`notes, note, comments, comment, remarks, notas, observaciones, notizen, bemerkung, bemerkungen,
      remarques, commentaire, opmerkingen, uwagi, notlar, aciklama`),
    whole: list('description, beschreibung, descripcion'),
  },
  radiusM: {
    whole: list('radius, proximity radius, alert radius, rayon, raggio, raio, straal, promien, yaricap').flatMap(
      (word) => ['', ' m', ' metres', ' meters'].map((unit) => word + unit),
    ),
  },
};

const wordsOf = (header) =>
  fold(header.normalize('NFKC').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .match(/\p{L}+/gu)
    ?.join(' ') ?? '';

const rankOf = (field, header) => {
  const { within = [], whole = [], never = [], prefer } = VOCABULARY[field];
  const words = wordsOf(header);
  const has = (word) => ` ${words} `.includes(` ${word} `);
  if (within.includes(words)) return 0;
  if (never.some(has)) return Infinity;
  if (within.some(has)) return 1 + within.findIndex(has) - (prefer?.test(words) ? 0.5 : 0);
  return whole.includes(words) ? 1 + within.length + whole.indexOf(words) : Infinity;
};

export const namesField = (field, header) => rankOf(field, header) < Infinity;

export const namesAnyField = (header) => Object.keys(VOCABULARY).some((field) => namesField(field, header));

/** The columns whose header suggests the field, best first. */
export const columnsNamed = (field, columns) =>
  columns
    .filter(({ header }) => namesField(field, header))
    .sort((a, b) => rankOf(field, a.header) - rankOf(field, b.header));
