// Starting a stand-in costs about four CPU-seconds, so `npm test` keeps a few running for test files to take turns on.
// The pool is a folder with a file for each, which holds its address. Renaming the file takes it, for one process only.
import { once } from 'node:events';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

const TAKEN = '.taken';

export const addToPool = (folder, { url }) => writeFile(join(folder, new URL(url).port), url);

const take = (path) =>
  rename(path, path + TAKEN).then(
    () => true,
    () => false,
  );

/** Resolves to the `{url, stop}` of a stand-in that no other test file is using, or to null if there is none. */
export const borrowStandIn = async (folder = process.env.TEST_STAND_IN_POOL) => {
  for (const name of folder ? await readdir(folder) : []) {
    const path = join(folder, name);
    if (name.endsWith(TAKEN) || !(await take(path))) continue;
    const url = await readFile(path + TAKEN, 'utf8');
    const [answer] = await once(request(`${url}/reset`, { method: 'POST', agent: false }).end(), 'response');
    answer.resume();
    return { url, stop: () => rename(path + TAKEN, path) };
  }
  return null;
};
