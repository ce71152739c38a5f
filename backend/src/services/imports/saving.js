import { codeKeyOf, maySee, Refusal, sitePayloadOf } from '@field-service/rules';
import { Import, ImportStep } from '../../models/imports.model.js';
import { commit } from '../writes/commit.js';
import { compareRow, firstMemory, memoryAfter, memoryOf, withWriteTimes } from './memory.js';
import { writeSites } from './site-writer.js';

// Few enough that a step with every field at its longest still fits in one document.
const SITES_PER_STEP = 40;

const rejected = ({ message }) => ({ outcome: 'rejected', message });

const createSite = (item, writer, { id: importId, list }) => {
  const { id, regionId } = item;
  const payload = Object.assign(sitePayloadOf(item.said), { id, regionId });
  const refusal = writer.perform('location.create', payload, () => firstMemory(item, list, importId));
  return refusal ? rejected(refusal) : { outcome: 'created', undo: { id } };
};

// The row is compared again, because the site may have been edited, or made by another import, since it was planned.
const updateSite = (site, item, writer, { id: importId, list }) => {
  const memory = memoryOf(site);
  const { changes, isHeld } = compareRow(site, memory, item);
  if (isHeld && !item.isAccepted) return { outcome: 'held', message: `${site.name} was edited during the import.` };
  const learnt = memoryAfter(memory, item, list);
  if (!changes.length) {
    writer.remember(site, learnt);
    return { outcome: 'unchanged' };
  }
  const values = Object.fromEntries(changes.map(({ key, to }) => [key, to]));
  const remembered = (saved) => withWriteTimes({ ...learnt, importId }, saved, Object.keys(values));
  const refusal = writer.perform('location.update', { ...sitePayloadOf(values), id: site.id }, remembered);
  const replaced = changes.map(({ key, from, isEdited }) => ({ key, from, isEdited }));
  return refusal ? rejected(refusal) : { outcome: 'updated', undo: { id: site.id, replaced, memory } };
};

const saveRow = (item, writer, run) => {
  const site = writer.tx.get('locations', item.id);
  if (!site) return createSite(item, writer, run);
  if (!maySee(writer.actor, 'locations', site, writer.tx)) return rejected(new Refusal('outside_regions'));
  return site.deleted ? { outcome: 'unchanged' } : updateSite(site, item, writer, run);
};

export const countOf = (results, wanted) => results.filter(({ outcome }) => outcome === wanted).length;

/** Saves planned rows of the import `run` in one transaction, with what undoes them. Gives `{row, outcome, message?}`. */
export const saveRows = (member, run, items) =>
  commit(member.workspaceId, async (tx) => {
    const { workspaceId, id, expiresAt, sendsHistory } = run;
    for (const { said } of items) tx.want('locations', 'codeKey', codeKeyOf(said));
    const batch = { items, action: 'imported', sendsHistory };
    const results = await writeSites(tx, member, batch, (item, writer) => saveRow(item, writer, run));

    const undoable = results.flatMap(({ undo }) => undo ?? []);
    while (undoable.length) {
      const sites = JSON.stringify(undoable.splice(0, SITES_PER_STEP));
      tx.write(ImportStep, 'insertOne', { document: { workspaceId, importId: id, sites, expiresAt } });
    }
    const counts = { created: countOf(results, 'created'), updated: countOf(results, 'updated') };
    tx.write(Import, 'updateOne', { filter: { workspaceId, id }, update: { $inc: counts } });
    return results.map(({ outcome, message }, index) => ({ row: items[index].row, outcome, message }));
  });
