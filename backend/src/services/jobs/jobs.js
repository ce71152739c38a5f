import { interruption, lacksPrimary } from '../../database/availability.js';
import { repeat } from '../../repeat.js';
import { sendDueReminders } from './reminders.js';

// Every server process runs each job, and may be killed in the middle of one, so a job must bear running twice.
// `run(signal)` should end soon after the signal aborts: stopping the server waits for it.
// prettier-ignore
const JOBS = [
  { name: 'Sending reminders', everyMs: 5000, run: () => sendDueReminders() },
];

/** Starts the server's repeating work, which rests during an outage or a restore. Returns a function that stops it. */
export const startJobs = () => {
  const start = ({ run, ...job }) =>
    repeat({ ...job, run: (signal) => interruption() || run(signal), isExpected: lacksPrimary });
  const stops = JOBS.map(start);
  return () => Promise.all(stops.map((stop) => stop()));
};
