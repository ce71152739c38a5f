import { newAdmin } from '../support/client.js';

/** A person with short forms of the import calls. A list in a query is given once for each of its values. */
export const importerOf = (person) => {
  const send = async (file, query = {}) => {
    const pairs = Object.entries(query).flatMap(([name, values]) => [values].flat().map((value) => [name, value]));
    return (await person.post(`/imports/locations?${new URLSearchParams(pairs)}`, Buffer.from(file))).body;
  };
  const all = async (path) => (await person.get(path)).body.items;
  return {
    ...person,
    send,
    all,
    preview: (file, query) => send(file, { ...query, dryRun: true }),
    site: async (name) => (await all('/locations')).find((site) => site.name === name),
    names: async () => (await all('/locations')).map(({ name }) => name).sort(),
    undo: async ({ importId }) => (await person.post(`/imports/${importId}/undo`)).body,
  };
};

export const newImporter = async (url) => importerOf(await newAdmin(url));

/** Those of a report's counts that are not zero, or the message that refused the file. */
export const tallyOf = ({ error, created, updated, unchanged, held, rejected }) => {
  if (error) return error.message;
  const counts = { created, updated, unchanged, held: held.length, rejected: rejected.length };
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count));
};
