import { pngOf } from '../fixtures/images.js';

const TEMPLATE = { title: 'Inspection', checks: [{ id: 'fence', label: 'Fence', kind: 'pass_fail' }] };

export default ({ assigned, make, site, task, taskBody, visitBody }) => {
  const template = () => make('/templates', TEMPLATE);
  const check = async () => ({
    taskId: await make('/tasks', { ...(await taskBody()), templateId: await template() }),
    checkId: 'fence',
  });
  const defectBody = async () => ({ locationId: await site(), text: 'Fence cut' });
  const defect = async () => make('/defects', await defectBody());
  const photoBody = async () => ({ taskId: await task() });
  const photo = async () => make('/photos', await photoBody(), assigned);
  const uploaded = async () => {
    const id = await photo();
    await assigned.put(`/photos/${id}/file`, pngOf(1));
    return id;
  };

  // prettier-ignore
  return {
    'GET /visits':                  ['200 200 200 200 403 200 403 401'],
    'POST /visits':                 ['201 201 201 201 403 404 403 401', { body: visitBody }],
    'GET /templates':               ['200 200 200 200 403 200 403 401'],
    'GET /templates/:id':           ['200 200 200 200 403 404 403 401', { id: template }],
    'GET /checklists/:id':          ['200 200 200 200 403 404 403 401', { id: template }],
    'POST /templates':              ['201 201 403 403 403 201 403 401', { body: TEMPLATE }],
    'PATCH /templates/:id':         ['200 200 403 403 403 404 403 401', { id: template, body: { checks: [] } }],
    'DELETE /templates/:id':        ['204 204 403 403 403 404 403 401', { id: template }],
    'GET /tasks/:id/answers':       ['200 200 200 404 403 404 403 401', { id: task }],
    'PUT /tasks/:taskId/answers/:checkId':
                                    ['200 200 200 404 403 404 403 401', { params: check, body: { value: 'fail' } }],
    'GET /defects':                 ['200 200 200 200 403 200 403 401'],
    'GET /defects/:id':             ['200 200 200 200 403 404 403 401', { id: defect }],
    'POST /defects':                ['201 201 201 201 403 404 403 401', { body: defectBody }],
    'PATCH /defects/:id':           ['200 200 403 403 403 404 403 401', { id: defect, body: { severity: 'minor' } }],
    'POST /defects/:id/close':      ['200 200 403 403 403 404 403 401', { id: defect, body: { reason: 'Mended' } }],
    'GET /photos':                  ['200 200 200 200 403 200 403 401'],
    'GET /photos/:id':              ['200 200 200 404 403 404 403 401', { id: photo }],
    'POST /photos':                 ['201 201 201 404 403 404 403 401', { body: photoBody }],
    'DELETE /photos/:id':           ['204 204 204 404 403 404 403 401', { id: photo }],
    'PUT /photos/:id/file':         ['403 403 204 404 403 404 403 401', { id: photo, body: pngOf(1) }],
    'GET /photos/:id/file':         ['200 200 200 404 403 404 403 401', { id: uploaded }],
    'GET /tasks/:id/earlier-readings':
                                    ['200 200 403 403 403 404 403 401', { id: task }],
    'GET /locations/:id/record.pdf':
                                    ['200 200 403 403 403 404 403 401', { id: site, query: '?from=2026-01-01&to=2026-12-31' }],
  };
};
