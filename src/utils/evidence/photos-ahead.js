import { byUrgency, isOpen, isOpenDefect, photosOf } from '@field-service/rules';

/** At `most` so many of the photos that a member meets on their open tasks, the most urgent task's first. */
export const photosAhead = (records, userId, most) => {
  const found = new Map();
  for (const { id, locationId } of records.where('tasks', 'assigneeId', userId).filter(isOpen).sort(byUrgency)) {
    if (found.size >= most) break;
    const defects = records.where('defects', 'locationId', locationId).filter(isOpenDefect);
    const photos = [
      ...photosOf(records, 'taskId', id),
      ...defects.flatMap((defect) => photosOf(records, 'defectId', defect.id)),
      ...photosOf(records, 'locationId', locationId),
    ];
    for (const photo of photos) if (photo.uploadedAt) found.set(photo.fileId, photo);
  }
  return [...found.values()].slice(0, most);
};
