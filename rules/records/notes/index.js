import { AS_PARENT, inputSchemaOf, Kind } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import { idField, requiredText } from '../../schemas/fields.js';
import { requireEvidenceFor } from '../tasks/overtaken.js';

const fields = {
  taskId: { input: idField('Task'), refersTo: 'tasks', isParent: true },
  text: { input: requiredText('Note', LIMITS.note) },
  authorId: {},
  createdAt: {},
  receivedAt: {},
};

export const noteSchema = inputSchemaOf(fields);

const addNote = (note, decision) => {
  requireEvidenceFor(decision.findEver('tasks', note.taskId), decision);
  const { actor, at, now } = decision;
  return decision.create('notes', { ...note, authorId: actor.userId, createdAt: at, receivedAt: now });
};

export const notes = new Kind({
  name: 'notes',
  noun: 'note',
  fields,
  visibility: AS_PARENT,
  ageing: AS_PARENT,
  operations: {
    'note.create': { needs: 'task.work', schema: noteSchema, run: addNote, route: 'POST /tasks/:taskId/notes' },
  },
  reads: { underParent: { kinds: ['tasks'], oldestFirstBy: 'createdAt' } },
});
