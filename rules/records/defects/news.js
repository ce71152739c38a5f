import { dispatchersOf, notify } from '../inbox/notify.js';
import { declareTopics } from '../inbox/topics.js';
import { SEVERITY_LABELS } from './fields.js';

const EXCERPT_LETTERS = 200;

const topic = (icon, titleOf, plural) => ({
  icon,
  needs: 'defect.manage',
  one: (values) => ({ title: titleOf(values), body: [values.by, values.text].filter(Boolean).join(': ') }),
  many: (count) => `${count} ${plural}`,
});

const gradedTitle = ({ severity, site }) => `${SEVERITY_LABELS[severity]} defect at ${site}`;

declareTopics({
  defect: topic('warning', gradedTitle, 'new defects'),
  defect_withdrawn: topic('arrow-undo', ({ site }) => `Defect withdrawn at ${site}`, 'defects withdrawn'),
  no_access: topic('lock-closed', ({ site }) => `No access at ${site}`, 'visits with no access'),
});

/** Tells editors and admins what was found at a site. */
export const tellDesk = (topicName, about, { locationId, text, severity }, decision) => {
  const site = decision.findEver('locations', locationId).name;
  const values = { site, text: Array.from(text).slice(0, EXCERPT_LETTERS).join(''), ...(severity && { severity }) };
  notify(decision, dispatchersOf(decision), { topic: topicName, about, values });
};

/** Watches defects: the desk hears of a new one, of one that turns dangerous, and of one that is withdrawn. */
export const announceDefect = (defect, before, decision) => {
  if (!before || (defect.severity === 'dangerous' && before.severity !== 'dangerous')) {
    tellDesk('defect', { kind: 'defects', id: defect.id }, defect, decision);
  } else if (defect.deleted && !before.deleted) {
    tellDesk('defect_withdrawn', { kind: 'locations', id: defect.locationId }, defect, decision);
  }
};
