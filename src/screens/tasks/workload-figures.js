import { colours } from '../../theme';
import { NONE } from '../../utils/filters';

/** What Workload counts for each person, and the filter that lists it. */
export const FIGURES = [
  { key: 'pending', label: 'Pending', filter: { status: 'pending' } },
  { key: 'active', label: 'Active', filter: { status: 'active' }, colour: colours.active },
  { key: 'overdue', label: 'Overdue', filter: { due: 'overdue' }, colour: colours.danger },
  { key: 'today', label: 'Due today', filter: { due: 'today' }, colour: colours.warning },
];

export const filtersFor = ({ userId }, filter) => ({ assigneeId: userId ?? NONE, ...filter });

export const handOverWords = ({ userId, name }) => {
  const title = userId ? 'Hand over' : 'Assign all';
  return { title, label: `${title}: ${name}`, icon: 'swap-horizontal' };
};
