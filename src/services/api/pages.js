import { bodyOf, http } from './http';

/** Every record of a list, page after page. */
export const fetchAll = async (path, filters) => {
  const records = [];
  for (let after = ''; after !== null;) {
    const page = await bodyOf(http.get(path, { params: { ...filters, after } }));
    records.push(...page.items);
    after = page.next;
  }
  return records;
};
