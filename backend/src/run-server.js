import { readSettings } from './config/settings.config.js';
import { startServer } from './start-server.js';

/** Runs the server until the process is told to stop, and returns its address. */
export const runServer = async (overrides) => {
  try {
    const { url, stop } = await startServer({ ...readSettings(), ...overrides });
    let stopping;
    for (const signal of ['SIGINT', 'SIGTERM'])
      process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
    console.log(`Field Service Tracking is ready. Open ${url}`);
    return url;
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
};
