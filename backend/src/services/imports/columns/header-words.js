import { fold } from '@field-service/rules';

/** A header's folded words, with a space between them. */
export const wordsOfHeader = (header) =>
  fold(header.normalize('NFKC').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .match(/\p{L}+/gu)
    ?.join(' ') ?? '';

const list = (text) => text.split(/,\s*/).map(wordsOfHeader);

// For each field: words that may stand anywhere in a header, best first; words that must be the whole header;
// and words that rule a header out.
const VOCABULARY = {
  lat: {
    within: list(`lat, latitude, latitud, latitudine, breitengrad, breite, breedtegraad, enlem, szerokosc, широта,
      緯度, 纬度, 위도, ละติจูด`),
  },
  lng: {
    within: list(`lng, lon, long, longitude, longitud, longitudine, langengrad, laengengrad, lange, lengtegraad,
      boylam, dlugosc, долгота, 経度, 经度, 經度, 경도, ลองจิจูด`),
  },
  north: { within: list('y, north, northing, norte, nord, hochwert') },
  east: { within: list('x, east, easting, este, est, ost, rechtswert') },
  name: {
    within: list(`name, sitename, nom, nombre, nome, naam, navn, namn, nimi, nazwa, nazev, adi, isim, ismi,
      bezeichnung, denominazione, denominacion, название, 名称, 名稱, 名前, 이름, 명칭, ชื่อ`),
    // A column that is headed by a kind of place says which one each row is.
    whole:
      list(`ad, site, title, label, libelle, rotulo, standort, station, substation, facility, place, location, store,
      shop, branch, plant, bank, school, hospital, clinic, pharmacy, hotel,
      sitio, estacion, establecimiento, tienda, sucursal, banco, escuela, farmacia,
      etablissement, magasin, gare, banque, ecole, hopital, pharmacie,
      filiale, haltestelle, schule, krankenhaus, apotheke, loja, escola, banca, scuola, okul, hastane`),
    never: list(`owner, operator, company, contact, manager, city, town, country, county, region, state, province,
      district, street, type, file, commune, il, ilce, bolge, mahalle, lang, language`),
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

const IDENTIFIER = /^(id|code|codigo|numero)\b( d[eu]l?\b)?|\b(id|code|number|no|nr|num|nummer|ref|kodu)$/;
// Other things that have numbers and codes, and the ids that a GIS gives afresh to each export.
const OTHER_SUBJECTS =
  list(`post, postal, zip, phone, tel, telephone, mobile, fax, house, street, key, gate, door, lock,
  access, alarm, meter, serial, order, row, line, object, feature, gml, region, district, country, area`);

/** What a header such as "Substation Number" identifies: "substation". It is '' for a bare "ID", and otherwise null. */
export const subjectOfIdentifier = (header) => {
  const words = wordsOfHeader(header);
  if (!IDENTIFIER.test(words) || words.split(' ').some((word) => OTHER_SUBJECTS.includes(word))) return null;
  return words.replace(IDENTIFIER, '').trim();
};

const rankOf = (field, header) => {
  const { within = [], whole = [], never = [], prefer } = VOCABULARY[field];
  const words = wordsOfHeader(header);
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
