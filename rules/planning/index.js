export * from './proposal.js';
export * from './random.js';
export * from './timetable.js';
export * from './travel.js';
export * from './unchanged.js';
export * from './workdays.js';
