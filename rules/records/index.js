// Every kind of record, a line each. engine/kind.js says what a declaration holds.
export * from './absences/index.js';
export * from './answers/index.js';
export * from './defects/index.js';
export * from './history/index.js';
export * from './locations/index.js';
export * from './map-layers/index.js';
export * from './members/index.js';
export * from './notes/index.js';
export * from './photos/index.js';
export * from './programme-sites/index.js';
export * from './programmes/index.js';
export * from './regions/index.js';
export * from './routes/index.js';
export * from './site-fields/index.js';
export * from './tasks/index.js';
export * from './templates/index.js';
export * from './visits/index.js';
