import { runServer } from './src/run-server.js';

await runServer();
