const POSITION = 'position';

const read = (source, field, record) =>
  field === POSITION ? { lat: source.lat ?? record.lat, lng: source.lng ?? record.lng } : source[field];

const mentions = (source, field) =>
  field === POSITION ? source.lat !== undefined || source.lng !== undefined : source[field] !== undefined;

const isCompound = (value) => typeof value === 'object' && value !== null;

// An empty text and null both mean "nothing there".
const same = (a, b) =>
  isCompound(a) && isCompound(b)
    ? Object.keys({ ...a, ...b }).every((key) => same(a[key], b[key]))
    : (a ?? '') === (b ?? '');

const fieldsOf = (patch) => new Set(Object.keys(patch).map((key) => (key === 'lat' || key === 'lng' ? POSITION : key)));

/**
 * Merges an edit field by field: the later edit of each field stands, and latitude and longitude count as one.
 * A value that loses, or is overwritten unseen, goes into the conflicts and to `onConflict`. Returns the fields to store.
 */
export const mergeFields = (record, patch, decision, onConflict) => {
  const { madeAt: at, now, base, actor } = decision;
  const fields = { fieldEdits: { ...record.fieldEdits } };

  for (const field of fieldsOf(patch)) {
    if (!mentions(patch, field)) continue;
    const current = read(record, field, record);
    const proposed = read(patch, field, record);
    const hasBase = mentions(base, field);
    const sawCurrent = hasBase && same(read(base, field, record), current);
    const last = record.fieldEdits?.[field];
    // An edit dated in the future was stored while the server's clock was fast, and so came before this one.
    const isLastLater = last?.at > at && last.at <= now;
    // An edit made on top of the same person's previous one follows it, whatever their clock said.
    const wins = !isLastLater || (sawCurrent && last.by === actor.userId);

    if (wins) {
      Object.assign(fields, field === POSITION ? proposed : { [field]: proposed });
      fields.fieldEdits[field] = { at: isLastLater ? last.at : at, by: actor.userId };
    }
    if (!same(proposed, current) && (!wins || (hasBase && !sawCurrent))) {
      const conflict = wins ? { field, kept: proposed, lost: current } : { field, kept: current, lost: proposed };
      decision.conflicts.push(conflict);
      const [keptBy, lostBy] = wins ? [actor.userId, last?.by ?? null] : [last.by, actor.userId];
      onConflict({ ...conflict, keptBy, lostBy });
    }
  }
  return fields;
};

/** As `mergeFields`, with each conflict put into the history of the `subject`, such as `{taskId}`. */
export const mergeEdit = (record, patch, subject, decision) =>
  mergeFields(record, patch, decision, (conflict) => decision.log(subject, 'conflict', conflict));
