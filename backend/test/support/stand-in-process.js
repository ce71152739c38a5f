import { startStandIn } from './stand-in.js';

// Runs the stand-in for a parent process, until the parent lets go.
const { url, stop } = await startStandIn();
process.on('disconnect', () => stop().then(() => process.exit()));
process.send(url);
