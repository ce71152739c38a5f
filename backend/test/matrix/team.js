// prettier-ignore
export default ({ member, ROLE }) => ({
  'GET /members':                 ['200 200 200 200 403 200 403 401'],
  'PATCH /members/:id':           ['200 403 403 403 403 404 403 401', { id: member, body: ROLE }],
  'DELETE /members/:id':          ['204 403 403 403 403 404 403 401', { id: member }],
  'POST /members/:id/reset-code': ['201 403 403 403 403 404 403 401', { id: member }],
  'GET /audit':                   ['200 403 403 403 403 200 403 401'],
});
