// prettier-ignore
export default ({ invite, ROLE }) => ({
  'POST /invites':                ['201 403 403 403 403 201 403 401', { body: ROLE }],
  'POST /invites/batch':          ['201 403 403 403 403 201 403 401', { body: { ...ROLE, people: [{ name: 'Ann' }] } }],
  'POST /invites/sheet':          ['200 403 403 403 403 404 403 401', { body: async () => ({ server: 'https://example.org', codes: [await invite()] }) }],
  'GET /invites':                 ['200 403 403 403 403 200 403 401'],
  'GET /invites/:code':           ['200 200 200 200 200 200 200 200', { id: invite }],
  'DELETE /invites/:code':        ['204 403 403 403 403 404 403 401', { id: invite }],
});
