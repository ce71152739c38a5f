// prettier-ignore
export default ({ route, routeBody }) => ({
  'GET /routes':                  ['200 200 200 200 403 200 403 401'],
  'POST /routes':                 ['201 201 201 201 403 404 403 401', { op: 'route.create', body: routeBody }],
  'DELETE /routes/:id':           ['204 204 204 403 403 404 403 401', { op: 'route.delete', id: route }],
});
