import { runServer } from '../backend/src/run-server.js';
import { throwawayFolder } from '../backend/test/support/throwaway.js';
import { addTemplates } from './demo/checklists.mjs';
import { addOpenJobs, addProgramme } from './demo/open-work.mjs';
import { addPastWork, followUpDefects, readOldNews } from './demo/past-work.mjs';
import { foundWorkspace, inviteCrew, PASSWORD } from './demo/people.mjs';
import { addRegions, addSites } from './demo/sites.mjs';
import { planWeek } from './demo/week.mjs';

const url = await runServer({
  dataDir: throwawayFolder(),
  mongoUri: undefined,
  port: Number(process.env.PORT || 4001),
  // The generated password is random and short-lived. Hashing it at full strength would double the time to open.
  passwordCost: 4,
});
console.log('Generating a utility with half a year of work…');

const admin = await foundWorkspace(url);
const regions = await addRegions(admin);
const utility = { ...(await inviteCrew(admin, regions)), ...(await addSites(admin, regions)) };
await addTemplates(utility);
await addPastWork(utility);
await followUpDefects(utility);
await readOldNews(utility, admin);
await addProgramme(utility);
await addOpenJobs(utility);
await planWeek(utility);

const { dispatcher, technicians, contractor } = utility;
console.log('This workspace is generated, and is gone when you stop the server. Sign in as:');
for (const [{ role, user }, remark = ''] of [
  [admin],
  [dispatcher],
  [technicians[0], `also technician2 to technician${technicians.length}`],
  [contractor, `limited to ${contractor.region.name}`],
]) {
  console.log(`  ${role.padEnd(7)} ${user.email.padEnd(23)} ${PASSWORD}  ${remark}`.trimEnd());
}
