// Writes the gazetteer's index to the file named on the command line. It takes seconds and hundreds of megabytes,
// so it runs in a process of its own. Names are from GeoNames (https://www.geonames.org), under CC BY 4.0.
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { lock } from 'proper-lockfile';
import { SOURCES, squareKeyOf } from './gazetteer.js';
import { keyOf } from './words.js';

const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl', 'tr'];
// prettier-ignore
const OTHER_NAMES = {
  GB: ['UK', 'Great Britain'], US: ['USA', 'United States of America'], AE: ['UAE'], TR: ['Turkey'],
  NL: ['Holland', 'The Netherlands'], CZ: ['Czech Republic'],
  'CA.01': ['AB'], 'CA.02': ['BC'], 'CA.03': ['MB'], 'CA.04': ['NB'], 'CA.05': ['NL'], 'CA.07': ['NS'],
  'CA.08': ['ON'], 'CA.09': ['PE'], 'CA.10': ['QC'], 'CA.11': ['SK'],
  'AU.01': ['ACT'], 'AU.02': ['NSW'], 'AU.03': ['NT'], 'AU.04': ['QLD'], 'AU.05': ['SA'], 'AU.06': ['TAS'],
  'AU.07': ['VIC'], 'AU.08': ['WA'],
};
const AREA_KIND =
  /^(state|province|provincia|county|region) (of|di|de|da) | (province|county|region|state|oblast|department|fd)$/;

// Villages are found by their own names only, which keeps the index small.
const MIN_TRANSLATED_POPULATION = 5_000;
// Other names include airport codes and, in lower case, machine transliterations.
const isSpelling = (name) => !/^([A-Z]{0,4}$|[a-z])/.test(name);

const index = new Map();
const add = (key, value) => {
  const values = index.get(key);
  if (!values) index.set(key, [value]);
  else if (!values.includes(value)) values.push(value);
};
const addName = (kind, name, value) => {
  const key = keyOf(name);
  if (key) add(`${kind} ${key}`, value);
};

// The package's own reader makes a system call for every byte, so its table is read directly.
const addPlaces = () => {
  const countries = new Set();
  const lines = readFileSync(SOURCES.places, 'utf8').trimEnd().split('\n');
  lines.forEach((line, number) => {
    const [, name, ascii, others, lat, lng, , , country, , province, county, , , population] = line.split('\t');
    const id = number.toString(36);
    index.set(`p ${id}`, [name, lat, lng, `${country}.${province}.${county}`, population]);
    const spellings = population < MIN_TRANSLATED_POPULATION ? [] : others.split(',').filter(isSpelling);
    for (const spelling of new Set([name, ascii, ...spellings])) addName('t', spelling, id);
    add(squareKeyOf(lat, lng), id);
    countries.add(country);
  });
  return countries;
};

const addAreas = (countries) => {
  const translations = LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  for (const code of countries) {
    add(`n ${code}`, translations[0].of(code));
    for (const name of [code, ...translations.map((language) => language.of(code))]) addName('a', name, code);
  }
  for (const { code, name } of [SOURCES.provinces, SOURCES.counties].flatMap((file) =>
    JSON.parse(readFileSync(file)),
  )) {
    if (code.split('.').length === 2) add(`n ${code}`, name);
    addName('a', name, code);
    addName('a', keyOf(name).replace(AREA_KIND, ''), code);
    if (/^\w\w\.[A-Z]{2}$/.test(code)) addName('a', code.slice(3), code);
  }
  for (const [code, names] of Object.entries(OTHER_NAMES)) names.forEach((name) => addName('a', name, code));
};

const pack = (file) => {
  addAreas(addPlaces());
  const lines = [...index.keys()].sort().map((key) => `${[key, ...index.get(key)].join('\t')}\n`);
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, lines.join(''));
  renameSync(draft, file);
};

// Servers that start together pack it once. Packing twice does no harm, so a lost lock is ignored.
const [file] = process.argv.slice(2);
const retries = { forever: true, factor: 1, minTimeout: 200 };
await lock(file, { realpath: false, stale: 60_000, retries, onCompromised: () => {} });
if (!existsSync(file)) pack(file);
