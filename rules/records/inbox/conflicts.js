import { formatCount } from '../../text.js';
import { history } from '../history/index.js';
import { notify } from './notify.js';
import { declareTopics } from './topics.js';

const NAME_LENGTH = 80;

declareTopics({
  conflict: {
    icon: 'git-compare',
    one: ({ name, fields, keptBy, lostBy }, words) => {
      const who =
        keptBy && lostBy && keptBy !== lostBy
          ? `${words.person(keptBy)} and ${words.person(lostBy)} both changed`
          : 'Two edits changed';
      return { title: `Conflict: ${name}`, body: `${who} the ${words.fields(fields)}. The later change was kept.` };
    },
    many: (count) => `Conflicts on ${formatCount(count)} records`,
    needs: 'task.edit',
    reachesActor: true,
  },
});

/** Tells both people whose edits crossed on the record that `about` names, as `{kind, id}`. */
export const tellOfConflict = (about, { keptBy, lostBy }, decision) => {
  const { name, title, label, text } = decision.findEver(about.kind, about.id);
  const fields = decision.conflicts.filter(({ reason }) => !reason).map(({ field }) => field);
  const shortName = Array.from(name ?? title ?? label ?? text)
    .slice(0, NAME_LENGTH)
    .join('');
  notify(decision, [keptBy, lostBy], { topic: 'conflict', about, values: { name: shortName, fields, keptBy, lostBy } });
};

/** Watches history. A kind that has none calls `tellOfConflict` itself. */
export const followConflicts = (entry, before, decision) => {
  if (!before && entry.action === 'conflict') tellOfConflict(history.parentOf(entry), entry, decision);
};
