/** What the declarations cannot say of their calls. Each is laid over the call of record-calls.js. */
export const RECORD_NOTES = {
  'POST /tasks': {
    about:
      'Name the site by `locationId`, or by `locationCode` in any letter case. `title` may be left out with a `templateId`. A task starts as pending. With `unlessOpen`, the answer is 409 `task_exists` if the site has an open task of that title, ignoring case and spacing, and `error.values.taskId` names it. An urgent or unassigned task that an API key creates goes to the Inbox of admins and editors.',
  },
  'PATCH /tasks/:id': {
    about: '`status` is ignored, and a body that holds nothing else gets a 400: use `POST /tasks/{id}/status`.',
  },
  'DELETE /tasks/:id': { summary: 'Remove an open task' },
  'POST /tasks/:id/restore': { summary: 'Bring back a removed task, with its notes and history' },
  'POST /tasks/:id/open': { summary: 'Say that its assignee has seen an urgent task' },
  'POST /tasks/:id/status': {
    summary: 'Start, pause, complete or reopen a task',
    about:
      'A task must be active before it is completed (409 `status_jump`), and its required checks answered (409 `checklist_incomplete`). `from` is the status that it must have now. With `lat` and `lng`, a completion sets `completedDistanceM`.',
  },
  'PUT /tasks/:taskId/answers/:checkId': {
    about: '`value` is `pass`, `fail` or `na`, a number, or text, as the check needs. Null clears the answer.',
  },
  'POST /locations': {
    about: '`fields` holds values by the id of each site field. A `code` that another site has is 409 `code_taken`.',
  },
  'PATCH /locations/:id': { about: '`fields` changes only the keys that it names, and null clears one.' },
  'DELETE /locations/:id': { about: 'A site with open tasks is 409 `location_has_open_tasks`.' },
  'GET /locations/:id/history': { about: 'Edits, imports and conflicts, with the values that they replaced.' },
  'POST /visits': { summary: 'Log a visit', about: 'Give both `lat` and `lng`, or neither.' },
  'POST /photos': {
    about:
      'Give one of `taskId`, `visitId`, `defectId` and `locationId`. `checkId` or `noteId` may go with `taskId`. Then send the image with `PUT /photos/{id}/file`.',
  },
  'POST /routes': {
    about:
      'With `startLocationId` it starts at that site. Without it, only its saver gets the real `startLat`, `startLng` and `totalKm`, and others get them as from the first stop.',
  },
  'POST /programmes': {
    about:
      'An empty list of regions, types or sites narrows nothing. `title` may be left out with a `templateId`. `taskId` makes that task the first round. Its tasks have its id as `programmeId`.',
  },
  'POST /programmes/:id/exclude': { summary: 'Leave a site out of a programme' },
  'PUT /members/:id/workday': { summary: 'Set a member’s working hours and base', about: 'Weekday 1 is Monday.' },
  'POST /absences': { about: 'Both days are included.' },
  'POST /inbox/:id/read': { summary: 'Mark an Inbox entry as read' },
};
