const HOURS = { from: '07:00', to: '15:00', weekdays: [1, 2, 3] };

export default ({ assigned, make }) => {
  const absence = { userId: assigned.user.id, from: '2999-01-04', to: '2999-01-05' };
  // prettier-ignore
  return {
    'PUT /members/:id/workday':  ['200 200 403 403 403 404 403 401', { id: () => assigned.member.id, body: HOURS }],
    'GET /absences':             ['200 200 200 200 403 200 403 401'],
    'POST /absences':            ['201 201 403 403 403 400 403 401', { body: absence }],
    'DELETE /absences/:id':      ['204 204 403 403 403 404 403 401', { id: () => make('/absences', absence) }],
    'POST /day-plans/proposals': ['200 200 403 403 403 400 403 401', { body: { day: '2999-01-07', userIds: [assigned.user.id], taskIds: [] } }],
  };
};
