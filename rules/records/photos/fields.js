import { inputSchemaOf } from '../../engine/kind.js';
import { idField } from '../../schemas/fields.js';

const optionalId = (label) => ({ input: idField(label).nullable(), default: null, filter: true });
const parent = (label, kind) => ({ ...optionalId(label), refersTo: kind, isParent: true });

export const PHOTO_FIELDS = {
  taskId: parent('Task', 'tasks'),
  visitId: parent('Visit', 'visits'),
  defectId: parent('Defect', 'defects'),
  locationId: parent('Site', 'locations'),
  /** The task's check or note that it belongs to. */
  checkId: optionalId('Check'),
  noteId: optionalId('Note'),
  /** The photo whose file it shows: its own id, unless it is a defect's copy of a check's or a visit's photo. */
  fileId: {},
  authorId: {},
  createdAt: {},
  receivedAt: { serverOnly: true },
  /** Null while the file is still on its author's device. */
  uploadedAt: { default: null },
  updatedAt: { serverOnly: true },
  deleted: { default: false },
};

export const photoSchema = inputSchemaOf(PHOTO_FIELDS).extend({ checklistId: idField('Checklist').optional() });
