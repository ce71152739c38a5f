// prettier-ignore
export default ({ invite, ROLE }) => ({
  'POST /invites':                ['201 403 403 403 403 201 403 401', { body: ROLE }],
  'GET /invites':                 ['200 403 403 403 403 200 403 401'],
  'DELETE /invites/:code':        ['204 403 403 403 403 404 403 401', { id: invite }],
});
