import { newAdmin, newMember } from './client.js';
import { succeeded } from './limited.js';

const CHECKS = [
  { id: 'fence', label: 'Fence', kind: 'pass_fail' },
  { id: 'oil', label: 'Oil temperature', kind: 'number', unit: '°C' },
];

/** A workspace in which a technician has inspected one site, failed a check and logged a visit, and has a task at another. */
export const inspectedWorkspace = async (url, note = 'All quiet') => {
  const admin = await newAdmin(url);
  const technician = await newMember(admin, 'viewer', 'Night crew');
  const make = (path, body, by = admin) => succeeded(by.post(path, body));
  const region = await make('/regions', { name: 'North' });
  const site = await make('/locations', { name: 'Mill Lane', code: '007', regionId: region.id, lat: 52.5, lng: -1.25 });
  const yard = await make('/locations', { name: 'Yard', code: 'Y-1', lat: 51, lng: 0.5 });
  const template = await make('/templates', { title: 'Inspection', checks: CHECKS });
  const assigneeId = technician.user.id;
  const dueAt = '2020-06-01T00:30:00+01:00';
  const done = await make('/tasks', { templateId: template.id, locationId: site.id, assigneeId, dueAt });
  const open = await make('/tasks', { title: 'Sweep', description: note, locationId: yard.id, dueAt });
  await make(`/tasks/${done.id}/status`, { status: 'active' }, technician);
  await succeeded(technician.put(`/tasks/${done.id}/answers/fence`, { value: 'fail', remark: note }));
  await succeeded(technician.put(`/tasks/${done.id}/answers/oil`, { value: -4.5 }));
  await make(`/tasks/${done.id}/notes`, { text: note }, technician);
  await make(
    '/visits',
    { locationId: site.id, taskId: done.id, outcome: 'done', note, lat: 52.5, lng: -1.25 },
    technician,
  );
  await make(`/tasks/${done.id}/status`, { status: 'completed', lat: 52.5, lng: -1.25 }, technician);
  return { admin, technician, make, region, site, yard, template, done, open };
};
