import { isSameName } from '@field-service/rules';

/** The header of each column of an exported site list. By these an import knows such a file. */
export const EXPORT_HEADERS = {
  name: 'Name',
  code: 'Code',
  type: 'Type',
  region: 'Region',
  address: 'Address',
  lat: 'Latitude',
  lng: 'Longitude',
  radiusM: 'Radius (m)',
  notes: 'Notes',
  id: 'Record id',
};

const RESERVED = [...Object.values(EXPORT_HEADERS), 'geometry'];

export const headerOfSiteField = ({ label }) =>
  RESERVED.some((header) => isSameName(header, label)) ? `${label} (site field)` : label;
