import { LIMITS } from '../../limits.js';

/** The photos whose `field` has this id, oldest first. */
export const photosOf = (records, field, id) =>
  records
    .where('photos', field, id)
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

/** Shows a check's or a visit's photo on the defect that it opened, which more people see. They share one file. */
export const copyToDefect = ({ fileId, authorId, createdAt, uploadedAt }, defect, decision) => {
  const held = photosOf(decision.records, 'defectId', defect.id);
  if (held.length >= LIMITS.photosPerRecord || held.some((photo) => photo.fileId === fileId)) return;
  decision.create('photos', { id: decision.newId(), defectId: defect.id, fileId, authorId, createdAt, uploadedAt });
};
