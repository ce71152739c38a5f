/** The columns that an import can be told to use. */
export const FIELD_LABELS = {
  name: 'Name',
  code: 'Code',
  lat: 'Latitude',
  lng: 'Longitude',
  coordinates: 'Coordinates',
  type: 'Type',
  region: 'Region',
  address: 'Address',
  notes: 'Notes',
  radiusM: 'Radius',
};
