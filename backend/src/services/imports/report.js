import { distanceKm, formatCount, siteFieldIdOf, sitePayloadOf } from '@field-service/rules';
import { aboutRows } from './warnings.js';

const SAMPLE_SITES = 5;
const MOST_LISTED = 5_000;
const MOST_POSITIONS = 2_000;
const FIELD_NAMES = { regionId: 'region', radiusM: 'radius' };

const evenSample = (items, size) => items.filter((_, index) => index % Math.ceil(items.length / size) === 0);

const sampleOf = ({ row, said }) => {
  const { region, ...values } = said;
  return { row, ...sitePayloadOf(values), region };
};

const moveOf = ({ changes }) => changes.find(({ key }) => key === 'position');
const kmMoved = (step) => (moveOf(step) ? distanceKm(moveOf(step).from, moveOf(step).to) : 0);

/** A plan as the API answers it. Long lists are cut short, and each has its count beside it. */
export const reportOf = (reading, { steps, regions, newRegions, unknownRegions, missing }) => {
  const labelOf = (key) => reading.fields.find(({ id }) => id === siteFieldIdOf(key))?.label;
  const changesOf = ({ row, site, changes }) =>
    changes.map(({ key, from, to }) => {
      const { name } = site;
      if (key === 'regionId') return { row, name, field: 'region', from: regions.nameOf(from), to: regions.nameOf(to) };
      return { row, name, field: labelOf(key) ?? key, fieldId: siteFieldIdOf(key) ?? undefined, from, to };
    });
  const reasonOf = (step) => {
    const { site, said, changes, isOtherSite } = step;
    const distance = `${formatCount(Math.round(kmMoved(step)))} km`;
    if (isOtherSite)
      return `This would rename ${site.name} to ${said.name} and move it ${distance}. It may be another site.`;
    const edited = changes.filter(({ isEdited }) => isEdited).map(({ key }) => labelOf(key) ?? FIELD_NAMES[key] ?? key);
    return `This would replace what was entered in the app for ${site.name}: ${edited.join(', ')}.`;
  };
  const heldOf = (step, place) => ({
    row: step.row,
    name: step.site.name,
    message: reasonOf(step),
    changes: place < MOST_LISTED ? changesOf(step) : [],
  });

  const having = (wanted) => steps.filter(({ outcome }) => outcome === wanted);
  const [created, updated, deleted] = ['created', 'updated', 'deleted'].map(having);
  const placed = [...created, ...updated.filter(moveOf)];
  const movedFar = updated.filter((step) => !step.isHeld && kmMoved(step) > 1);
  return {
    ...reading.layout,
    sample: reading.rows.slice(0, SAMPLE_SITES).map(sampleOf),
    created: created.length,
    updated: updated.length,
    unchanged: having('unchanged').length + deleted.length,
    changes: updated.slice(0, MOST_LISTED).flatMap(changesOf).slice(0, MOST_LISTED),
    changeCount: updated.reduce((sum, { changes }) => sum + changes.length, 0),
    held: having('held').map(heldOf),
    rejected: [...reading.rejected, ...having('rejected')]
      .map(({ row, message }) => ({ row, message }))
      .sort((a, b) => a.row - b.row),
    missing: missing.slice(0, MOST_LISTED).map(({ id, name, code }) => ({ id, name, code })),
    missingCount: missing.length,
    positions: evenSample(placed, MOST_POSITIONS).map(({ row, said }) => ({ row, name: said.name, ...said.position })),
    positionCount: placed.length,
    newRegions: newRegions.map(({ name }) => name),
    unknownRegions,
    warnings: [
      ...reading.warnings,
      aboutRows(movedFar, 'would move a site more than 1 km.'),
      aboutRows(deleted, 'will be skipped, for sites that were deleted in the app. An admin can restore them.'),
    ].filter(Boolean),
  };
};
