import { conflictLine } from '../conflict-words';
import { capitalised } from '../field-words';

const changesOf = ({ fields, from, to }, words) => {
  const valueOf = (values, field) => words.value('locations', field, values[field]) || 'nothing';
  const changeOf = (field) => `${capitalised(words.field(field))}: ${valueOf(to, field)}\nWas: ${valueOf(from, field)}`;
  return fields.map(changeOf).join('\n\n');
};

const change = (icon, deed) => (entry, words) => ({ icon, deed, text: changesOf(entry, words) });

const LINES = {
  created: () => ({ icon: 'add', deed: 'added this site' }),
  edited: change('create', 'edited it'),
  imported: change('document-text', 'changed it by an import'),
  import_undone: change('arrow-undo', 'undid an import'),
  conflict: (entry, words) => conflictLine('locations', entry, words),
  deleted: () => ({ icon: 'trash', deed: 'deleted it' }),
  restored: () => ({ icon: 'arrow-undo', deed: 'restored it' }),
};

export const isSiteLine = ({ action }) => action in LINES;

/** An entry of a site's history as `{icon, deed, text?}`. */
export const siteLineOf = (entry, words) => LINES[entry.action](entry, words);
