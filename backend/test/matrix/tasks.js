const removed = async (admin, task) => {
  const id = await task();
  await admin.delete(`/tasks/${id}`);
  return id;
};

const inboxEntry = async (assigned, task) => {
  await task();
  return (await assigned.get('/inbox')).body.items[0].id;
};

// prettier-ignore
export default ({ admin, assigned, site, task, taskBody }) => ({
  'GET /tasks':                   ['200 200 200 200 403 200 403 401'],
  'GET /tasks/:id':               ['200 200 200 404 403 404 403 401', { id: task }],
  'GET /tasks/:id/notes':         ['200 200 200 404 403 404 403 401', { id: task }],
  'GET /tasks/:id/history':       ['200 200 200 404 403 404 403 401', { id: task }],
  'POST /tasks':                  ['201 201 403 403 403 400 403 401', { op: 'task.create', body: taskBody }],
  'PATCH /tasks/:id':             ['200 200 403 403 403 404 403 401', { op: 'task.update', id: task, body: { title: 'Mend' } }],
  'DELETE /tasks/:id':            ['204 204 403 403 403 404 403 401', { op: 'task.delete', id: task }],
  'POST /tasks/:id/restore':      ['200 200 403 403 403 404 403 401', { id: () => removed(admin, task) }],
  'POST /tasks/:id/open':         ['200 200 200 404 403 404 403 401', { id: task }],
  'POST /tasks/:id/status':       ['200 200 200 404 403 404 403 401', { op: 'task.status', id: task, body: { status: 'active' } }],
  'POST /tasks/:taskId/notes':    ['201 201 201 404 403 404 403 401', { op: 'note.create', id: task, body: { text: 'Hi' } }],
  'GET /removed-tasks':           ['200 200 403 403 403 200 403 401'],
  'GET /locations/:id/history':   ['200 200 200 200 403 404 403 401', { id: site }],
  'GET /inbox':                   ['200 200 200 200 403 200 403 401'],
  'POST /inbox/:id/read':         ['404 404 200 404 403 404 403 401', { id: () => inboxEntry(assigned, task) }],
  'GET /sync':                    ['200 200 200 200 403 200 403 401'],
  'POST /sync':                   ['200 200 200 200 403 200 403 401', { body: { sentAt: new Date(), items: [] } }],
});
