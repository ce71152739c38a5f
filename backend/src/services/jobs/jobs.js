import { HOUR_MS, MINUTE_MS } from '@field-service/rules';
import { interruption, lacksPrimary } from '../../database/availability.js';
import { repeat } from '../../repeat.js';
import { noticeEndedSessions } from '../accounts/session-ends.js';
import { eraseDeletedPhotos } from '../files/photo-room.js';
import { runProgrammes } from '../programmes/scheduler.js';
import { finishErasures } from '../team/erasure.js';
import { continueHandOvers } from '../team/hand-overs.js';
import { dropOldDepartures } from '../writes/departures.js';
import { clearDeletedSiteFields } from './deleted-site-fields.js';
import { dropOldInboxEntries } from './inbox.js';
import { noteLastDays } from './last-days.js';
import { sendDueReminders } from './reminders.js';

// Every server process runs each job, and may be killed in the middle of one, so a job must bear running twice.
// `run(signal)` should end soon after the signal aborts: stopping the server waits for it.
const JOBS = [
  { name: 'Sending reminders', everyMs: 5000, run: () => sendDueReminders() },
  { name: 'Looking for ended sessions', everyMs: 750, run: noticeEndedSessions },
  { name: 'Handing over tasks', everyMs: 2000, run: continueHandOvers },
  { name: 'Looking for last days that have passed', everyMs: 5000, run: noteLastDays },
  { name: 'Erasing workspaces', everyMs: MINUTE_MS, run: finishErasures },
  { name: 'Dropping old departures', everyMs: HOUR_MS, run: () => dropOldDepartures() },
  { name: 'Making the tasks of programmes', everyMs: 1000, run: runProgrammes },
  { name: 'Dropping old Inbox entries', everyMs: HOUR_MS, run: () => dropOldInboxEntries() },
  { name: 'Erasing deleted photos', everyMs: MINUTE_MS, run: eraseDeletedPhotos },
  { name: 'Erasing deleted site fields', everyMs: 2000, run: clearDeletedSiteFields },
];

/** Starts the server's repeating work, which rests during an outage or a restore. Returns a function that stops it. */
export const startJobs = () => {
  const start = ({ run, ...job }) =>
    repeat({ ...job, run: (signal) => interruption() || run(signal), isExpected: lacksPrimary });
  const stops = JOBS.map(start);
  return () => Promise.all(stops.map((stop) => stop()));
};
