const POSITION = 'position';

const read = (source, field, record) =>
  field === POSITION ? { lat: source.lat ?? record.lat, lng: source.lng ?? record.lng } : source[field];

const mentions = (source, field) =>
  field === POSITION ? source.lat !== undefined || source.lng !== undefined : source[field] !== undefined;

// An empty text and null both mean "nothing there".
const same = (a, b, field) => (field === POSITION ? a.lat === b.lat && a.lng === b.lng : (a ?? '') === (b ?? ''));

const fieldsOf = (patch) => new Set(Object.keys(patch).map((key) => (key === 'lat' || key === 'lng' ? POSITION : key)));

/**
 * Merges an edit field by field: the later edit of each field stands, and latitude and longitude count as one.
 * A value that loses, or is overwritten unseen, goes into the conflicts and into the subject's history.
 * Returns the fields to store.
 */
export const mergeEdit = (record, patch, subject, decision) => {
  const { at, base, actor } = decision;
  const fields = { fieldEdits: { ...record.fieldEdits } };

  for (const field of fieldsOf(patch)) {
    if (!mentions(patch, field)) continue;
    const current = read(record, field, record);
    const proposed = read(patch, field, record);
    const hasBase = mentions(base, field);
    const sawCurrent = hasBase && same(read(base, field, record), current, field);
    const last = record.fieldEdits?.[field];
    // An edit made on top of the same person's previous one follows it, whatever their clock said.
    const wins = !last || last.at <= at || (sawCurrent && last.by === actor.userId);

    if (wins) {
      Object.assign(fields, field === POSITION ? proposed : { [field]: proposed });
      fields.fieldEdits[field] = { at: last?.at > at ? last.at : at, by: actor.userId };
    }
    if (!same(proposed, current, field) && (!wins || (hasBase && !sawCurrent))) {
      const conflict = wins ? { field, kept: proposed, lost: current } : { field, kept: current, lost: proposed };
      decision.conflicts.push(conflict);
      decision.log(subject, 'conflict', conflict);
    }
  }
  return fields;
};
