import { counted, foldForSearch, STATUS_LABELS } from '@field-service/rules';
import { useCallback } from 'react';
import SearchDialog from '../../components/SearchDialog';
import { useCan, useSiteIndex } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { changeFilters } from '../../stores/site-filters.store';
import { wordsOf } from '../../utils/filters';
import { detailOf, NO_FILTERS as ANY_SITE, predicateOf } from '../../utils/sites/site-search';
import { taskIndexOf } from '../../utils/tasks/task-index';
import { groupTasks, NO_FILTERS as ANY_TASK } from '../../utils/tasks/task-list';
import { tableRowsOf } from '../../utils/tasks/task-order';
import { useAssignees, useDueEnds } from '../tasks/useTasks';

const MOST_OF_A_KIND = 4;

const toTab = (screen, params) => (navigation) => navigation.navigate('Tabs', { screen, params }, { pop: true });

const peopleFound = (search, people) =>
  people
    .filter(({ name }) => wordsOf(search).every((word) => foldForSearch(name).includes(word)))
    .slice(0, MOST_OF_A_KIND)
    .map(({ userId, name }) => ({
      value: userId,
      title: name,
      detail: 'Person · Show their tasks',
      open: toTab('Tasks', { filters: { assigneeId: userId } }),
    }));

/** The first few `matches` as results and, if there are more, a result that will `openAll`. */
const firstOf = (matches, noun, resultOf, openAll) => {
  const results = matches.slice(0, MOST_OF_A_KIND).map(resultOf);
  const all = { value: noun, title: `Show all ${counted(matches.length, `matching ${noun}`)}`, open: openAll };
  return matches.length > MOST_OF_A_KIND ? [...results, all] : results;
};

const sitesFound = (search, sites) => {
  const { passed } = sites.passing(predicateOf({ ...ANY_SITE, search }));
  const resultOf = ({ site: { id, name, location } }) => ({
    value: id,
    title: name,
    detail: ['Site', detailOf(location)].filter(Boolean).join(' · '),
    open: (navigation) => navigation.navigate('LocationDetail', { id }),
  });
  const openAll = (navigation) => {
    changeFilters({ ...ANY_SITE, search });
    toTab('Map')(navigation);
  };
  const matches = sites.byName().filter(({ number }) => passed[number]);
  return firstOf(matches, 'site', resultOf, openAll);
};

const tasksFound = (search, ends) => {
  const { records } = useRecords.getState();
  const matches = tableRowsOf(groupTasks(taskIndexOf(records), { ...ANY_TASK, search }, ends));
  const resultOf = ({ id, title, locationId, status }) => ({
    value: id,
    title,
    detail: ['Task', records.get('locations', locationId)?.name, STATUS_LABELS[status]].filter(Boolean).join(' · '),
    open: (navigation) => navigation.navigate('TaskDetail', { id }),
  });
  return firstOf(matches, 'task', resultOf, toTab('Tasks', { filters: { search } }));
};

/** One search of sites, tasks and, for someone who sees the team's work, people. */
const SearchEverything = ({ navigation, onClose }) => {
  const seesTeam = useCan('task.edit');
  const people = useAssignees();
  const sites = useSiteIndex();
  const ends = useDueEnds();
  const find = useCallback(
    (search) =>
      wordsOf(search).length
        ? [...peopleFound(search, seesTeam ? people : []), ...sitesFound(search, sites), ...tasksFound(search, ends)]
        : [],
    [seesTeam, people, sites, ends],
  );
  return (
    <SearchDialog
      title={seesTeam ? 'Find a site, task or person' : 'Find a site or task'}
      prompt="Type a name, a code or a title."
      find={find}
      onChoose={({ open }) => open(navigation)}
      onClose={onClose}
    />
  );
};

export default SearchEverything;
