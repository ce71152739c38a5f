const { readdirSync, readFileSync } = require('node:fs');
const { installProbe } = require('./probe');

const GAP_MS = 175;
const WAYS_OUT = ['Discard', 'Close', 'Close panel', 'Back'];
// What takes other controls away with it is left until they have had their turn.
const LATER = [/> (Delete|Remove|Revoke|Clear|Complete|Close defect|Discard draft)/, /> Sign out/];
const LEAVES = /> (Back|Close|Close panel|Cancel|Discard|.* tab)$|^App >/;

// These are the same shared controls on every screen, so one that was passed by is not worth loading a page for.
const SHARED = /> (Back|Close|Close panel|Cancel|Keep editing|Discard)$/;

const turnOf = (name) => LATER.findLastIndex((pattern) => pattern.test(name));

/** The address of every screen that needs no record. The others are found by their buttons. */
const screenPaths = () =>
  readdirSync('src/screens', { recursive: true })
    .filter((file) => file.endsWith('screens.js'))
    .flatMap((file) => [...readFileSync(`src/screens/${file}`, 'utf8').matchAll(/path: '([\w/-]+?)(\/:\w+\?)?'/g)])
    .map(([, path]) => `/${path}`);

/** Double-taps each control that can be reached. Resolves to the changes that each of the two taps made, by control. */
exports.doubleTapEverything = async (page) => {
  const probe = (method, value) => page.evaluate(([name, given]) => window.probe[name](given), [method, value]);
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const outcomes = new Map();
  /** How to get back to each control that has yet to be tapped: an address, and what to press there. */
  const waiting = new Map();
  const seen = new Set();
  let here;
  let clock = Date.now();

  const look = async (pressed) => {
    const url = page.url();
    const names = await probe('names');
    const opened = here?.url === url && names.some((name) => !here.names.includes(name));
    const isAtRest = here?.url !== url || names.every((name) => here.atRest.includes(name));
    const via = isAtRest ? [] : [...here.via, ...(opened && pressed ? [pressed] : [])];
    here = { url, via, names, atRest: here?.url === url ? here.atRest : names };
    for (const name of names.filter((one) => !seen.has(one))) {
      seen.add(name);
      waiting.set(name, here);
    }
  };

  const press = (name) => probe('press', name).then(() => look(name));

  const load = async (url) => {
    await page.goto(url);
    await page.waitForFunction(() => window.probe.names().length);
    await probe('settle', 60);
    here = null;
    await look();
  };

  // Each tap carries its own time, so that a busy machine cannot stretch the gap between the two.
  const tap = async (point, afterMs, quietMs) => {
    clock = Math.max(clock + afterMs, afterMs > GAP_MS ? Date.now() : 0);
    const click = { ...point, button: 'left', clickCount: 1, timestamp: clock / 1000 };
    await Promise.all(
      ['mousePressed', 'mouseReleased'].map((type) => devTools.send('Input.dispatchMouseEvent', { ...click, type })),
    );
    return probe('settle', quietMs);
  };

  const doubleTap = async (name) => {
    waiting.delete(name);
    const point = await probe('aimAt', name);
    if (point) outcomes.set(name, [await tap(point, 1000, 40), await tap(point, GAP_MS, 15)]);
    await look(name);
  };

  const returnTo = async (name) => {
    if (SHARED.test(name)) return waiting.delete(name);
    const { url, via } = waiting.get(name);
    await load(url);
    for (const step of via) if (!here.names.includes(name)) await press(step);
    if (!here.names.includes(name)) waiting.delete(name);
  };

  const walk = async (turn) => {
    const isDue = (name) => waiting.has(name) && turnOf(name) <= turn;
    for (let retreats = 0; [...waiting.keys()].some(isDue);) {
      const due = here.names.filter(isDue);
      const next = due.find((name) => !LEAVES.test(name)) ?? due[0];
      const wayOut = WAYS_OUT.map((way) => here.names.find((name) => name.endsWith(`> ${way}`))).find(Boolean);
      retreats = next ? 0 : retreats + 1;
      if (next) await doubleTap(next);
      else if (wayOut && retreats <= WAYS_OUT.length) await press(wayOut);
      else await returnTo([...waiting.keys()].findLast(isDue));
    }
  };

  await page.addInitScript(installProbe);
  page.on('filechooser', () => {});
  await load(origin);
  await walk(-1);
  const visited = [...outcomes.values()].flat(2);
  for (const path of screenPaths().filter((one) => !visited.includes(`go to ${one}`))) {
    await load(origin + path);
    await walk(-1);
  }
  for (const turn of LATER.keys()) await walk(turn);
  return { outcomes, missed: [...seen].filter((name) => !outcomes.has(name) && !SHARED.test(name)) };
};
