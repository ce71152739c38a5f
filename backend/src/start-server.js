import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import mongoose from 'mongoose';
import { createApp } from './app.js';
import { openDatabase } from './database/connection.js';
import { startPrivateDatabase } from './database/private-database.js';
import { createServerFor } from './http-server.js';
import { openMapFile } from './services/basemap/map-file.js';
import { openGazetteer } from './services/geocoding/gazetteer.js';
import { watchAvailability } from './database/availability.js';
import { startJobs } from './services/jobs/jobs.js';
import { listenToOtherProcesses } from './services/feed/announcements.js';

const explainListening = ({ code }, { host, port }) => {
  if (code === 'EADDRINUSE') return `Port ${port} is in use: set PORT to a free one.`;
  if (code === 'EACCES') return `This user may not listen on port ${port}: set PORT to one above 1023.`;
  return `${host} is not an address of this machine: set HOST to one that is, or to 0.0.0.0.`;
};

/** Starts the database, if it is ours, and the API. `wrap` may put a handler in front of the app. */
export const startServer = async (settings, wrap = (app) => app) => {
  const started = [];
  const stop = async () => {
    while (started.length) await started.pop()();
  };
  try {
    const mapFile = settings.mapFilePath && (await openMapFile(settings.mapFilePath));
    if (mapFile) started.push(mapFile.close);
    const database = settings.mongoUri ? null : await startPrivateDatabase(settings.dataDir);
    if (database) started.push(database.stop);
    started.push(() => mongoose.disconnect());
    const shared = await openDatabase(settings.mongoUri ?? database.uri, settings.dbName);
    started.push(watchAvailability(database && settings.dataDir), listenToOtherProcesses());
    started.push(startJobs());
    const app = createApp({ ...settings, ...shared });
    app.locals.mapFile = mapFile;
    const server = createServerFor(app, wrap(app)).listen(settings.port, settings.host);
    await once(server, 'listening').catch((error) => {
      throw new Error(explainListening(error, settings));
    });
    started.push(() => server.close().closeAllConnections());
    // Ahead of the first address, because a first run has to pack its index.
    openGazetteer().catch((error) => console.error(error.message));
    const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
    return { url: `http://${host}:${server.address().port}`, stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
