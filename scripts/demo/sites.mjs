import { between, happens, near, OPENED_AT, pick, workdayAgo } from './chance.mjs';

const SITES = 600;
const REGIONS = [
  { name: 'Midlands', lat: 52.6, lng: -1.5 },
  { name: 'North West', lat: 53.6, lng: -2.3 },
  { name: 'East', lat: 52.3, lng: 0.2 },
  { name: 'South', lat: 51.35, lng: -1.2 },
];
const PLACES = ['Mill', 'Church', 'Station', 'Quarry', 'Canal', 'Orchard', 'Bridge', 'Market', 'Abbey', 'Foundry'];
const WAYS = ['Lane', 'Road', 'Hill', 'Green', 'Park', 'End'];
const TYPES = ['Substation', 'Substation', 'Substation', 'Switching station', 'Mast'];
const HAZARDS = ['Asbestos in the switch room', 'Floods after heavy rain', 'Livestock in the field', 'Low cables'];

export const addRegions = async (admin) => {
  const withId = (region) => ({ ...region, id: admin.queue('region.create', { name: region.name }, OPENED_AT) });
  const regions = REGIONS.map(withId);
  await admin.send();
  return regions;
};

export const addSites = async (admin, regions) => {
  const addField = (label, kind, warning) => admin.queue('siteField.create', { label, kind, warning }, OPENED_AT);
  const hazardId = addField('Hazard', 'text', true);
  const voltageId = addField('Voltage (kV)', 'number');
  const inspectedId = addField('Last inspected', 'date');

  const sites = Array.from({ length: SITES }, (_, index) => {
    const region = regions[index % regions.length];
    // A few were last inspected over a year ago.
    const inspectedOn = workdayAgo(between(1, 372));
    const site = {
      name: `${pick(PLACES)} ${pick(WAYS)} ${index + 1}`,
      code: `S-${index + 1}`,
      type: pick(TYPES),
      regionId: region.id,
      ...near(region, 0.4),
      fields: {
        [voltageId]: pick([11, 11, 33, 132]),
        [inspectedId]: inspectedOn,
        ...(happens(0.1) && { [hazardId]: pick(HAZARDS) }),
      },
    };
    return { ...site, inspectedOn, id: admin.queue('location.create', site, OPENED_AT) };
  });
  await admin.send();
  return { sites, inspectedId };
};
