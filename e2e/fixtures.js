const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const base = require('@playwright/test');
const { runServer } = require('./server');

const loadClient = () => import('../backend/test/support/client.js');

/** A page, with its controls found by their accessibility labels. */
const userOf = (page) => {
  const control = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const tap = async (...labels) => {
    for (const label of labels) await control(label).click();
  };
  const fill = async (values) => {
    for (const [label, text] of Object.entries(values)) await control(label).fill(text);
  };
  const signIn = async ({ user }) => {
    await fill({ 'E-mail': user.email, Password: (await loadClient()).PASSWORD });
    await tap('Sign in');
    await control('Settings tab').waitFor();
  };
  const text = (words) => page.getByText(words).filter({ visible: true }).last();
  return { page, context: page.context(), control, tap, fill, signIn, text };
};

exports.expect = base.expect;

exports.test = base.test.extend({
  /** The shipped server, shared by every test. `restart()` stops it and starts it on the same data and port. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const dataDir = mkdtempSync(join(tmpdir(), 'field-service-'));
      let running = await runServer(dataDir);
      const restart = async () => {
        await running.stop();
        running = await runServer(dataDir, new URL(running.url).port);
      };
      await provide({ url: running.url, dataDir, restart });
      await running.stop();
      rmSync(dataDir, { recursive: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /** The API client of a new workspace's admin. `admin.invite(role, name)` makes another member. */
  admin: async ({ server }, provide) => {
    const { newAdmin, newMember } = await loadClient();
    const admin = await newAdmin(server.url);
    await provide({ ...admin, invite: (role, name) => newMember(admin, role, name) });
  },

  /** `open(person?, {context, ...options})` opens the app in a new browser, or as a tab of `context`, and signs in. */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    await provide(async (person, { context, ...options } = {}) => {
      contexts.push(context ?? (await browser.newContext(options)));
      const user = userOf(await contexts.at(-1).newPage());
      await user.page.goto(server.url);
      if (person) await user.signIn(person);
      return user;
    });
    for (const context of contexts) await context.close();
  },
});
