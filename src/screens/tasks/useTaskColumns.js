import { TASK_STATUSES } from '@field-service/rules';
import { useMemo } from 'react';
import Text from '../../components/Text';
import { useColumns } from '../../hooks/useColumns';
import { useSiteFields } from '../../hooks/useSiteFields';
import { recordsNow, useRecords } from '../../stores/records.store';
import { formatDate } from '../../utils/format';
import { formatFieldValue } from '../../utils/sites/field-values';
import { siteIndexOf } from '../../utils/sites/site-index';
import { formatMinutes } from '../../utils/tasks/due';
import { taskIndexOf } from '../../utils/tasks/task-index';
import { BY_DUE } from '../../utils/tasks/task-order';
import {
  AssigneeAndDueCell,
  AssigneeCell,
  DueCell,
  NextStepCell,
  SiteAndTitleCell,
  SiteCell,
  StatusCell,
  TitleCell,
} from './task-cells';

const byField = (name, more) => ({ keyOf: (task) => task[name], ...more });

const bySiteId = (more) =>
  byField('locationId', { numbered: (tasks) => taskIndexOf(recordsNow()).bySite(tasks), ...more });

/** Orders by what `read(site, records)` finds at each task's site. */
const bySite = (read, isText = true) => {
  const rankOf = (id) => {
    const site = recordsNow().get('locations', id);
    return site && read(site, recordsNow());
  };
  return bySiteId({ rankOf, isText });
};

// The site index keeps its sites in the order of their names, which is far quicker than comparing them again.
const BY_SITE_NAME = bySiteId({
  keysInOrder: () =>
    siteIndexOf(recordsNow())
      .read('')
      .byName()
      .map(({ id }) => id),
});

const siteColumn = ({ read, format = (value) => value, isText, ...column }) => {
  const Cell = ({ row }) => (
    <Text kind="cell" numberOfLines={1}>
      {useRecords(({ records }) => {
        const site = records.get('locations', row.locationId);
        return site && format(read(site, records));
      })}
    </Text>
  );
  return { width: 130, optional: true, Cell, order: bySite(read, isText), ...column };
};

const fieldColumn = (field) =>
  siteColumn({
    key: field.id,
    title: field.label,
    read: (site) => site.fields[field.id],
    format: (value) => formatFieldValue(field, value),
    isText: field.kind === 'text',
    numeric: field.kind === 'number',
  });

const nameOf = (userId) => recordsNow().where('members', 'userId', userId)[0]?.name;

const SITE = { key: 'site', title: 'Site', width: 124, grow: 2, Cell: SiteCell, order: BY_SITE_NAME };
const LEADING = [
  SITE,
  {
    key: 'title',
    title: 'Task',
    width: 116,
    grow: 3,
    spare: 2,
    mergesInto: { ...SITE, title: 'Site, task', width: 140, grow: 4, Cell: SiteAndTitleCell },
    Cell: TitleCell,
    order: byField('title', { isText: true }),
  },
  {
    key: 'status',
    title: 'Status',
    width: 108,
    spare: 1,
    Cell: StatusCell,
    order: byField('status', { rankOf: (status) => TASK_STATUSES.indexOf(status) }),
  },
];
const ASSIGNEE = {
  key: 'assignee',
  title: 'Assignee',
  width: 116,
  grow: 2,
  Cell: AssigneeCell,
  order: byField('assigneeId', {
    numbered: (tasks) => taskIndexOf(recordsNow()).byAssignee(tasks),
    rankOf: nameOf,
    isText: true,
  }),
};
const DUE = { key: 'due', title: 'Due', width: 170, Cell: DueCell, order: BY_DUE };
const DUE_WITH_ASSIGNEE = {
  ...DUE,
  spare: 3,
  mergesInto: { ...ASSIGNEE, title: 'Assignee, due', width: 134, Cell: AssigneeAndDueCell },
};
const NEXT_STEP = { key: 'step', title: 'Next step', width: 116, spare: 3, sortable: false, Cell: NextStepCell };

const OPTIONAL = [
  {
    key: 'planned',
    title: 'Planned day',
    width: 130,
    optional: true,
    text: ({ plannedOn }) => plannedOn && formatDate(plannedOn),
    order: byField('plannedOn'),
  },
  {
    key: 'duration',
    title: 'Duration',
    width: 100,
    numeric: true,
    optional: true,
    text: ({ durationMin }) => formatMinutes(durationMin),
    order: byField('durationMin'),
  },
  siteColumn({ key: 'code', title: 'Site code', read: ({ code }) => code }),
  siteColumn({ key: 'type', title: 'Site type', read: ({ type }) => type }),
  siteColumn({ key: 'region', title: 'Region', read: (site, records) => records.get('regions', site.regionId)?.name }),
];

/** The task table's `useColumns`, each with its `order` for `sortRows`. A dispatcher assigns, and a technician starts. */
export const useTaskColumns = (mayEdit) => {
  const fields = useSiteFields();
  const columns = useMemo(
    () => [
      ...LEADING,
      ...(mayEdit ? [ASSIGNEE, DUE_WITH_ASSIGNEE] : [DUE, NEXT_STEP]),
      ...OPTIONAL,
      ...fields.map(fieldColumn),
    ],
    [mayEdit, fields],
  );
  return useColumns('tasks', columns);
};
