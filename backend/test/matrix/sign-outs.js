// prettier-ignore
export default () => ({
  'POST /auth/sign-out-by-id':    ['204 204 204 204 204 204 204 204', { body: { sessionId: 'unknown' } }],
});
