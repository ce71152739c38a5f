// A column is `{header, field, cellOf(value, known)}`. `known` has `sites`, `tasks` and `regions` by id, and `nameOf`.

const column = (header, field, cellOf = (value) => value) => ({ header, field, cellOf });
const yesOrNo = (header, field) => column(header, field, (value) => String(Boolean(value)));
const person = (header, field) => column(header, field, (userId, { nameOf }) => userId && nameOf(userId));
const ofSite = (header, field) => column(header, 'locationId', (id, { sites }) => sites.get(id)?.[field]);
const ofTask = (header, field) => column(header, 'taskId', (id, { tasks }) => tasks.get(id)?.[field]);

export const SITES = { idField: 'locationId', kind: 'locations', fields: ['code', 'name', 'regionId', 'lat', 'lng'] };
export const TASKS = { idField: 'taskId', kind: 'tasks', fields: ['title', 'status', 'completedAt'] };

const SITE_COLUMNS = [
  ofSite('Site code', 'code'),
  ofSite('Site name', 'name'),
  column('Region', 'locationId', (id, { sites, regions }) => regions.get(sites.get(id)?.regionId)?.name),
  ofSite('Latitude', 'lat'),
  ofSite('Longitude', 'lng'),
];

/** The columns of each kind's file. Other tools find them by their headers, so a header never changes. */
export const COLUMNS = {
  tasks: [
    column('Task id', 'id'),
    ...SITE_COLUMNS,
    column('Title', 'title'),
    column('Description', 'description'),
    column('Status', 'status'),
    yesOrNo('Urgent', 'urgent'),
    person('Assignee', 'assigneeId'),
    column('Due at', 'dueAt'),
    column('Planned on', 'plannedOn'),
    column('Duration (min)', 'durationMin'),
    column('Created at', 'createdAt'),
    person('Created by', 'createdBy'),
    column('Started at', 'startedAt'),
    column('Completed at', 'completedAt'),
    person('Completed by', 'completedBy'),
    column('Completed distance (m)', 'completedDistanceM'),
    column('Site id', 'locationId'),
    column('Assignee id', 'assigneeId'),
    column('Template id', 'templateId'),
    column('Programme id', 'programmeId'),
    column('Defect id', 'defectId'),
  ],
  visits: [
    column('Visit id', 'id'),
    ...SITE_COLUMNS,
    column('Visited at', 'at'),
    person('Visited by', 'userId'),
    column('Outcome', 'outcome'),
    column('Note', 'note'),
    yesOrNo('Verified', 'verified'),
    column('Distance (m)', 'distanceM'),
    ofTask('Task', 'title'),
    column('Site id', 'locationId'),
    column('User id', 'userId'),
    column('Task id', 'taskId'),
  ],
  answers: [
    column('Answer id', 'id'),
    ...SITE_COLUMNS,
    column('Check', 'label'),
    column('Kind', 'kind'),
    column('Value', 'value'),
    // A column of mixed values is read as text, which cannot be charted.
    column('Reading', 'value', (value) => (typeof value === 'number' ? value : null)),
    column('Unit', 'unit'),
    yesOrNo('Failed', 'failed'),
    column('Remark', 'remark'),
    column('Severity', 'severity'),
    column('Answered at', 'answeredAt'),
    person('Answered by', 'answeredBy'),
    ofTask('Task', 'title'),
    ofTask('Task status', 'status'),
    ofTask('Task completed at', 'completedAt'),
    column('Site id', 'locationId'),
    column('User id', 'answeredBy'),
    column('Task id', 'taskId'),
    column('Template id', 'templateId'),
    column('Check id', 'checkId'),
  ],
  defects: [
    column('Defect id', 'id'),
    ...SITE_COLUMNS,
    column('Text', 'text'),
    column('Severity', 'severity'),
    column('Status', 'status'),
    column('Reported at', 'createdAt'),
    person('Reported by', 'createdBy'),
    column('Closed at', 'closedAt'),
    person('Closed by', 'closedBy'),
    column('Close reason', 'closeReason'),
    column('Site id', 'locationId'),
    column('User id', 'createdBy'),
    column('Visit id', 'visitId'),
    column('Fix task id', 'fixTaskId'),
  ],
};
