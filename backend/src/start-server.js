import { once } from 'node:events';
import { createServer } from 'node:http';
import mongoose from 'mongoose';
import { createApp } from './app.js';
import { openDatabase } from './config/database.config.js';
import { startPrivateDatabase } from './config/private-database.config.js';
import { openGazetteer } from './services/geocoding/gazetteer.js';
import { listenToOtherProcesses } from './services/signals.service.js';

/** Starts the database, if it is ours, and the API. `wrap` may put a handler in front of the app. */
export const startServer = async (settings, wrap = (app) => app) => {
  const started = [];
  const stop = async () => {
    while (started.length) await started.pop()();
  };
  try {
    const database = settings.mongoUri ? null : await startPrivateDatabase(settings.dataDir);
    if (database) started.push(database.stop);
    started.push(() => mongoose.disconnect());
    const shared = await openDatabase(settings.mongoUri ?? database.uri, settings.dbName);
    started.push(listenToOtherProcesses());
    const server = createServer(wrap(createApp({ ...settings, ...shared }))).listen(settings.port, settings.host);
    await once(server, 'listening');
    started.push(() => server.close().closeAllConnections());
    // Ahead of the first address, because a first run has to pack its index.
    openGazetteer().catch((error) => console.error(error.message));
    return { url: `http://${settings.host}:${server.address().port}`, stop };
  } catch (error) {
    await stop();
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${settings.port} is in use. Set PORT to a free one.`) : error;
  }
};
