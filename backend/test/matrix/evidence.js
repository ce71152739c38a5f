// prettier-ignore
export default ({ visitBody }) => ({
  'GET /visits':                  ['200 200 200 200 403 200 403 401'],
  'POST /visits':                 ['201 201 201 201 403 404 403 401', { op: 'visit.create', body: visitBody }],
});
