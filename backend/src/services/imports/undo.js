import { DECLARATIONS, FOUNDER_ROLE, KINDS, maySee, nowInstant, Refusal, sitePayloadOf } from '@field-service/rules';
import { Import, ImportStep } from '../../models/imports.model.js';
import { RECORDS } from '../../models/records.model.js';
import { audit } from '../team/audit.js';
import { commit } from '../writes/commit.js';
import { isEditedInApp, memoryOf, withWriteTimes } from './memory.js';
import { importsSeenBy, mayUndo } from './past-imports.js';
import { MOST_ENTRIES_SENT, writeSites } from './site-writer.js';

const STEPS_PER_TRANSACTION = 12;

/** Tasks, visits, routes and the like. A site's own history does not make it needed. */
const USES_OF_SITES = KINDS.filter((kind) => kind !== 'history').flatMap((kind) =>
  DECLARATIONS[kind].references.filter((link) => link.kind === 'locations').map(({ field }) => ({ kind, field })),
);

// An editor cannot delete, but may take back what their own import added while nobody has touched it.
const asDeleter = (actor) => ({ ...actor, role: FOUNDER_ROLE });

/** Those of the sites that any record refers to, or with `since`, that were given a task from then on. */
const sitesInUse = async (tx, ids, since) => {
  const used = [];
  for (const { kind, field } of USES_OF_SITES) {
    if (!ids.length || !tx.hasEverStored(kind) || (since && kind !== 'tasks')) continue;
    const query = { workspaceId: tx.workspace.id, [field]: { $in: ids }, deleted: { $ne: true } };
    if (since) query.createdAt = { $gte: since };
    used.push(...(await RECORDS[kind].collection.distinct(field, query, { session: tx.session })));
  }
  return used.filter((id) => ids.includes(id));
};

const takeBackCreation = (site, memory, writer) => {
  const isEdited = Object.keys(site.fieldEdits ?? {}).some((key) => isEditedInApp(site, memory, key));
  // With no memory, the deleted site matches no row, so the file can be imported again.
  return !isEdited && !writer.perform('location.delete', { id: site.id }, () => ({}), asDeleter(writer.actor));
};

const takeBackUpdate = (site, memory, writer, { replaced, memory: earlier }) => {
  const untouched = replaced.filter(({ key }) => !isEditedInApp(site, memory, key));
  if (!untouched.length) return false;
  const payload = { ...sitePayloadOf(Object.fromEntries(untouched.map(({ key, from }) => [key, from]))), id: site.id };
  const imported = untouched.filter(({ isEdited }) => !isEdited).map(({ key }) => key);
  const refusal = writer.perform('location.update', payload, (saved) => withWriteTimes(earlier, saved, imported));
  return !refusal && untouched.length === replaced.length;
};

/** Undoes some of the import's steps, and drops them in the same transaction. Null when there are none left. */
const undoSome = (member, run) =>
  commit(member.workspaceId, async (tx) => {
    const { workspaceId, id: importId } = run;
    const options = { session: tx.session, limit: STEPS_PER_TRANSACTION };
    const steps = await ImportStep.collection.find({ workspaceId, importId }, options).toArray();
    if (!steps.length) return null;
    const items = steps.flatMap(({ sites }) => JSON.parse(sites));
    const idsOf = (wereCreated) => items.filter(({ replaced }) => !replaced === wereCreated).map(({ id }) => id);
    const inUse = new Set([...(await sitesInUse(tx, idsOf(true))), ...(await sitesInUse(tx, idsOf(false), run.at))]);

    const batch = { items, action: 'import_undone', sendsHistory: run.created + run.updated <= MOST_ENTRIES_SENT };
    const results = await writeSites(tx, member, batch, (item, writer) => {
      const site = tx.get('locations', item.id);
      const memory = memoryOf(site);
      const isLeftAlone = site.deleted || inUse.has(site.id) || memory.importId !== importId;
      if (isLeftAlone || !maySee(writer.actor, 'locations', site, tx)) return false;
      return (item.replaced ? takeBackUpdate : takeBackCreation)(site, memory, writer, item);
    });
    const undone = results.filter(Boolean).length;
    const counts = { undone, kept: results.length - undone };
    tx.write(ImportStep, 'deleteMany', { filter: { _id: { $in: steps.map(({ _id }) => _id) } } });
    tx.write(Import, 'updateOne', { filter: { workspaceId, id: importId }, update: { $inc: counts } });
    return counts;
  });

/** Deletes those of the regions and site fields that the import added which no site uses and nobody has edited. */
const dropUnused = (member, { workspaceId, regionIds, siteFieldIds }) =>
  commit(workspaceId, async (tx) => {
    const { collection } = RECORDS.locations;
    const [live, options] = [{ workspaceId, deleted: false }, { session: tx.session }];
    const filled = await collection.distinct('regionId', { ...live, regionId: { $in: regionIds } }, options);
    const unused = regionIds.filter((id) => !filled.includes(id)).map((id) => ['regions', 'region.delete', id]);
    for (const id of siteFieldIds) {
      const holder = await collection.findOne({ ...live, [`fields.${id}`]: { $exists: true } }, options);
      if (!holder) unused.push(['siteFields', 'siteField.delete', id]);
    }
    await tx.runRules(() => {
      const actor = asDeleter(tx.actor(member.userId));
      for (const [kind, op, id] of unused)
        if (!tx.get(kind, id)?.fieldEdits) tx.perform(actor, { op, payload: { id } });
    });
  });

/** Takes an import back, but for what was edited or given tasks since. One that was cut short can be undone again. */
export const undoImport = async (member, id) => {
  const filter = { ...importsSeenBy(member), id };
  const run = await Import.findOne(filter).lean();
  if (!run) throw new Refusal('not_found', { what: 'import' });
  if (!mayUndo(member, run)) throw new Refusal('forbidden');
  const total = { undone: 0, kept: run.kept };
  if (run.undoneAt) return total;

  await audit(member, 'sites.undoImport');
  for (let counts; (counts = await undoSome(member, run));) {
    total.undone += counts.undone;
    total.kept += counts.kept;
  }
  await dropUnused(member, run);
  await Import.updateOne(filter, { undoneAt: nowInstant() });
  return total;
};
