import admin from './admin';
import imports from './imports';
import locations from './locations';
import map from './map';
import reports from './reports';
import routes from './routes';
import tasks from './tasks';

// Each feature names its `tabs` (`{component, icon}`) and its stack `screens`.
const FEATURES = [map, locations, imports, tasks, routes, reports, admin];

export const TABS = FEATURES.flatMap(({ tabs = {} }) => Object.entries(tabs));
export const SCREENS = FEATURES.flatMap(({ screens = {} }) => Object.entries(screens));
