import { startStandIn } from './stand-in.js';

// Runs the stand-in for a parent process, until the parent lets go. The argument holds any settings, as JSON.
const { url, stop } = await startStandIn(JSON.parse(process.argv[2] ?? '{}'));
process.on('disconnect', () => stop().then(() => process.exit()));
process.send(url);
