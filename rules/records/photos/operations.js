import { can } from '../../access/permissions.js';
import { declareRefusals, invalidField, Refusal } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { bodyOf } from '../../schemas/fields.js';
import { requireUnfinished, storeAnswer } from '../answers/operations.js';
import { beginCheck } from '../answers/seen-checks.js';
import { copyToDefect, photosOf } from './copies.js';
import { photoSchema } from './fields.js';
import { defectShownBy, PARENT_GUARDS } from './parents.js';

declareRefusals({ too_many_photos: [413, `One record holds at most ${LIMITS.photosPerRecord} photos.`] });

const parentFieldOf = (photo) => {
  const named = Object.keys(PARENT_GUARDS).filter((field) => photo[field]);
  if (named.length !== 1) throw invalidField('taskId', 'Give one of taskId, visitId, defectId and locationId.');
  if ((photo.checkId || photo.noteId) && !photo.taskId) {
    throw invalidField('taskId', 'A photo on a check or a note needs its task.');
  }
  return named[0];
};

// Each check and each note has room of its own, or a long checklist could never be completed.
const siblingsOf = (photo, { records }) => {
  const field = parentFieldOf(photo);
  return photosOf(records, field, photo[field]).filter(
    ({ checkId, noteId }) => checkId === photo.checkId && noteId === photo.noteId,
  );
};

/** A photo check's answer is the number of its photos. */
const countOnCheck = (photo, checklistId, decision) => {
  const task = decision.findEver('tasks', photo.taskId);
  requireUnfinished(task, decision);
  const check = beginCheck(task, { checkId: photo.checkId, checklistId }, decision);
  if (check.kind !== 'photo') return;
  storeAnswer(task, check, { id: photo.id, value: siblingsOf(photo, decision).length || null }, decision);
};

const addPhoto = ({ checklistId, ...values }, decision) => {
  PARENT_GUARDS[parentFieldOf(values)](values, decision);
  const { actor, at, now } = decision;
  const origin = { authorId: actor.userId, createdAt: at, receivedAt: now };
  const photo = decision.create('photos', { ...values, ...origin, fileId: values.id });
  if (siblingsOf(photo, decision).length > LIMITS.photosPerRecord) throw new Refusal('too_many_photos');
  if (photo.checkId) countOnCheck(photo, checklistId, decision);
  const defect = defectShownBy(photo, decision);
  if (defect) copyToDefect(photo, defect, decision);
  return photo;
};

export const mayDeletePhoto = (member, photo) =>
  can(member, 'location.edit') || (photo.authorId === member?.userId && !photo.locationId);

const updateWithCopies = (photo, values, decision) => {
  const copies = photosOf(decision.records, 'fileId', photo.id).filter(({ id }) => id !== photo.id);
  copies.forEach((copy) => decision.update('photos', copy, values));
  return decision.update('photos', photo, values);
};

const deletePhoto = ({ id }, decision) => {
  const photo = decision.find('photos', id);
  if (!mayDeletePhoto(decision.actor, photo)) {
    PARENT_GUARDS[parentFieldOf(photo)](photo, decision);
    throw new Refusal('forbidden');
  }
  if (photo.taskId) {
    PARENT_GUARDS.taskId(photo, decision);
    const task = decision.findEver('tasks', photo.taskId);
    if (photo.createdAt <= task.completedAt) requireUnfinished(task, decision);
  }
  const deleted = updateWithCopies(photo, { deleted: true }, decision);
  if (photo.checkId) countOnCheck(photo, undefined, decision);
  return deleted;
};

// Only the server's file store performs this, and marks its actor so. No member's record has that mark.
const noteArrival = ({ id }, decision) => {
  if (!decision.actor.isFileStore) throw new Refusal('forbidden');
  return updateWithCopies(decision.findEver('photos', id), { uploadedAt: decision.now }, decision);
};

// Every member may add a photo to something. Its parent decides the rest.
const needs = 'visit.log';

export const photoOperations = {
  'photo.create': { needs, schema: photoSchema, run: addPhoto },
  'photo.delete': { needs, schema: bodyOf({}), run: deletePhoto },
  'photo.arrive': { needs, schema: bodyOf({}), run: noteArrival, route: null },
};
