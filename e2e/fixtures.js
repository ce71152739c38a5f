const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const base = require('@playwright/test');

const loadClient = () => import('../backend/test/support/client.js');

/** The shipped server on a folder of its own. `restart()` keeps its data and port, and `run` takes a command's words. */
const startServer = async (settings) => {
  const { commandWith } = await import('../backend/test/support/server-process.js');
  const dataDir = mkdtempSync(join(tmpdir(), 'field-service-'));
  const commandOn = (PORT) => commandWith({ ...settings, DATA_DIR: dataDir, PORT });
  const { serve, run } = commandOn('0');
  let running = await serve();
  const { url } = running;
  const restart = async () => {
    await running.stop();
    running = await commandOn(new URL(url).port).serve();
  };
  const stop = async () => {
    await running.stop();
    rmSync(dataDir, { recursive: true });
  };
  return { url, dataDir, run, restart, stop };
};

// A test clicks faster than a hand can, and the app would take two clicks on one spot for a double tap. So each press
// is dated a second after the last.
const paceClicks = () => {
  let presses = 0;
  const postdate = (event) => {
    if (event.type === 'mousedown' && event.detail < 2) presses += 1;
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + presses * 1000 });
  };
  for (const name of ['mousedown', 'click', 'dblclick']) globalThis.addEventListener(name, postdate, true);
};

const readStoredKeys = () =>
  new Promise((resolve) => {
    indexedDB.open('keyval-store').onsuccess = ({ target }) => {
      const reading = target.result.transaction('keyval').objectStore('keyval').getAllKeys();
      reading.onsuccess = () => resolve(reading.result);
    };
  });

/** A page, with its controls found by their accessibility labels. */
const userOf = (page) => {
  const control = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const tap = async (...labels) => {
    for (const label of labels) await control(label).click();
  };
  const fill = async (values) => {
    for (const [label, text] of Object.entries(values)) await control(label).fill(text);
  };
  const enter = async (email, button) => {
    await fill({ 'E-mail': email, Password: (await loadClient()).PASSWORD });
    await tap(button);
  };
  const register = async (name, email) => {
    await tap('Create an account');
    await fill({ Name: name });
    await enter(email, 'Register');
  };
  const signIn = async ({ user }) => {
    await enter(user.email, 'Sign in');
    await control('Settings tab').waitFor();
  };
  const text = (words) => page.getByText(words).filter({ visible: true }).last();
  const storedKeys = () => page.evaluate(readStoredKeys);
  // A read waits for the writes before it, which a reload that is quicker than any hand would cut short.
  const reload = () => storedKeys().then(() => page.reload());
  return { page, context: page.context(), control, tap, fill, register, signIn, text, storedKeys, reload };
};

/** Moves a workspace to where it is about noon, so that its day and its week cannot end during the test. */
exports.moveToNoon = async (admin) => {
  const timeZone = (await loadClient()).noonZone();
  base.expect((await admin.patch('/workspaces/current', { timeZone })).status).toBe(200);
};

exports.expect = base.expect;

exports.test = base.test.extend({
  /** The server's environment variables. A spec file that overrides them gets a server of its own. */
  settings: [{}, { scope: 'worker' }],

  /** One server for all the tests of a worker. */
  server: [
    async ({ settings }, provide) => {
      const server = await startServer(settings);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /** The API client of a new workspace's admin. `admin.invite(role, name)` makes another member. */
  admin: async ({ server }, provide) => {
    const { newAdmin, newMember } = await loadClient();
    const admin = await newAdmin(server.url);
    await provide({ ...admin, invite: (role, name) => newMember(admin, role, name) });
  },

  /**
   * `open(person?, {context, ...options})` opens the app in a new browser, or as a tab of `context`, and signs in. With
   * `isHurried`, clicks keep their real times, so that two quick ones are a double tap.
   */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    await provide(async (person, { context, isHurried, ...options } = {}) => {
      contexts.push(context ?? (await browser.newContext(options)));
      const user = userOf(await contexts.at(-1).newPage());
      if (!isHurried) await user.page.addInitScript(paceClicks);
      await user.page.goto(server.url);
      if (person) await user.signIn(person);
      return user;
    });
    for (const context of contexts) await context.close();
  },
});
