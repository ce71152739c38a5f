import { readSettings } from './config/settings.config.js';
import { startServer } from './start-server.js';

// Stopping waits for the database, which may be unreachable.
const STOP_TIMEOUT_MS = 30_000;

const failed = (error) => {
  console.error(error.message);
  process.exit(1);
};

/** Runs the server until the process is told to stop, and returns its address. */
export const runServer = async (overrides) => {
  const starting = (async () => startServer({ ...readSettings(), ...overrides }))().catch(failed);
  let isStopping = false;
  // A signal during the start waits for it, so that no database is left running.
  const onSignal = async () => {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), STOP_TIMEOUT_MS);
    await (await starting).stop().catch(failed);
    process.exit();
  };
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
  const { url } = await starting;
  console.log(`Field Service Tracking is ready. Open ${url}`);
  return url;
};
