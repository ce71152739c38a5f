import { foldForSearch } from '@field-service/rules';
import { loadedOnce } from '../loaded-once.js';
import { inWorker } from './workers.js';

const MOST_FOUND = 50;

const loadSystems = loadedOnce(async () =>
  (await inWorker('listSystems')).map((system) => {
    const title = foldForSearch(`${system.crs} ${system.name}`);
    return { system, title, text: `${title} ${foldForSearch(system.area)}` };
  }),
);

/** The coordinate systems whose code, name or area has every word of the search. Those named so come first. */
export const searchSystems = async (search) => {
  const words = foldForSearch(search).split(/\s+/).filter(Boolean);
  const hasAll = (text) => words.every((word) => text.includes(word));
  const rankOf = ({ title }) => words.filter((word) => title.split(/[ :]/).includes(word)).length + hasAll(title);
  const found = (await loadSystems()).filter(({ text }) => words.length && hasAll(text));
  const ranked = found.map((one) => ({ ...one, rank: rankOf(one) })).sort((a, b) => b.rank - a.rank);
  return ranked.slice(0, MOST_FOUND).map(({ system }) => system);
};
