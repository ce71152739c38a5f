import { AS_PARENT, Kind } from '../../engine/kind.js';
import { creationEntry } from './creation.js';

export * from './authors.js';
export * from './creation.js';
export * from './order.js';

export const history = new Kind({
  name: 'history',
  noun: 'history entry',
  fields: {
    taskId: { refersTo: 'tasks', isParent: true },
    locationId: { refersTo: 'locations', isParent: true },
    regionId: { refersTo: 'regions', isParent: true },
    defectId: { refersTo: 'defects', isParent: true },
    templateId: { refersTo: 'templates', isParent: true },
    siteFieldId: { refersTo: 'siteFields', isParent: true },
    programmeId: { refersTo: 'programmes', isParent: true },
    action: {},
    actorId: {},
    at: {},
    receivedAt: {},
    // An entry has those of the following that its action needs.
    from: {},
    to: {},
    fields: {},
    field: {},
    kept: {},
    lost: {},
    keptBy: {},
    lostBy: {},
  },
  visibility: AS_PARENT,
  ageing: AS_PARENT,
  reads: {
    underParent: {
      kinds: ['tasks', 'locations'],
      oldestFirstBy: 'at',
      complete: (entries, kind, parent) => (kind === 'tasks' ? [creationEntry(parent, entries), ...entries] : entries),
    },
  },
});
