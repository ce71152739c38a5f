/** Thrown when the server lacks what this app needs. Nothing is sent to it, since it would drop what it does not know. */
export class OutdatedServer extends Error {}

/** Why sync stopped: `offline`, `slow`, `server`, `outdated`, or `fault` for a fault of the app's own. */
export const problemOf = (error) => {
  if (error instanceof OutdatedServer) return 'outdated';
  if (!error.isFailedCall) return 'fault';
  return { unreachable: 'offline', timed_out: 'slow' }[error.code] ?? 'server';
};
