// prettier-ignore
export default ({ NAME }) => ({
  'GET /health':                  ['200 200 200 200 200 200 200 200'],
  'POST /auth/register':          ['400 400 400 400 400 400 400 400'],
  'POST /auth/sign-in':           ['400 400 400 400 400 400 400 400'],
  'POST /auth/reset-password':    ['400 400 400 400 400 400 400 400'],
  'GET /me':                      ['200 200 200 200 200 200 200 401'],
  'PATCH /me':                    ['200 200 200 200 200 200 200 401', { body: NAME }],
  'DELETE /me':                   ['400 400 400 400 400 400 400 401'],
  'POST /me/password':            ['400 400 400 400 400 400 400 401'],
  'POST /workspaces':             ['400 400 400 400 400 400 400 401'],
  'POST /workspaces/join':        ['409 409 409 409 400 409 400 401', { body: { code: '000000' } }],
  'PATCH /workspaces/current':    ['200 403 403 403 403 200 403 401', { body: NAME }],
  'POST /auth/sign-out':          ['204 204 204 204 204 204 204 401'],
});
