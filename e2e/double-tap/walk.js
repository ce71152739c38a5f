const { expect } = require('@playwright/test');
const { installProbe } = require('./probe');

const GAP_MS = 175;
const BETWEEN_CONTROLS_MS = 1000;
// What leaves the screen, or takes other controls away with it, waits until they have had their turn.
const LATER = [
  /^(Save|Add note|Admin|Change role)\b/,
  /^(Back|Close panel)$| tab$/,
  /^Complete/,
  /^(Delete|Remove|Hide these steps|Revoke|Clear route|Close #|Discard draft)/,
  /^(Register|Join|Create workspace)$/,
  /^Sign out$/,
];
const FIRST = /> (Close|Cancel|Keep editing)$/;

const turnOf = (name) => (FIRST.test(name) ? -2 : LATER.findLastIndex((pattern) => pattern.test(name)));

/**
 * `doubleTapAllAt(addresses)` double-taps each control of one screen, and of the dialogs that it opens. `outcomes` has
 * the changes that each tap made, and `missed` the controls that were seen but could not be reached again.
 */
exports.startWalk = async (page) => {
  const probe = (method, value) => page.evaluate(([name, given]) => window.probe[name](given), [method, value]);
  const devTools = await page.context().newCDPSession(page);
  const [outcomes, missed] = [[], []];
  let clock = 0;

  // Each tap carries its own time, so that a busy machine cannot stretch the gap between the two.
  const tap = async (point, at) => {
    clock = at;
    const click = { ...point, button: 'left', clickCount: 1, timestamp: at / 1000 };
    await Promise.all(
      ['mousePressed', 'mouseReleased'].map((type) => devTools.send('Input.dispatchMouseEvent', { ...click, type })),
    );
    return probe('settle');
  };

  const goTo = async (address, isAfresh) => {
    if (!address.startsWith('/join/')) return probe('goTo', { address, isAfresh });
    // An invite is read only as the page loads.
    await page.goto(new URL(address, page.url()).href);
    return page.getByLabel('Join', { exact: true }).waitFor();
  };

  const reach = async (name, address, via) => {
    let point = await probe('aimAt', { name, address });
    for (const isAfresh of [false, true]) {
      if (point) break;
      await goTo(address, isAfresh);
      point = await probe('aimAt', { name, address, via });
    }
    return point;
  };

  const doubleTapAt = async (address, seen) => {
    /** The controls that have yet to be tapped, each with those that were pressed to bring it into view. */
    const waiting = new Map();
    const look = async (via) => {
      const names = await probe('namesAt', address);
      for (const name of names.filter((one) => !seen.has(one))) waiting.set(name, via);
      names.forEach((name) => seen.add(name));
      return names;
    };
    await goTo(address, true);
    await expect.poll(() => probe('namesAt', address), `Something can be tapped at ${address}`).not.toEqual([]);
    let inView = await look([]);

    while (waiting.size) {
      const candidates = [...inView.filter((name) => waiting.has(name)), ...[...waiting.keys()].reverse()];
      const [name] = candidates.sort((a, b) => turnOf(a) - turnOf(b));
      const via = waiting.get(name);
      waiting.delete(name);
      const point = await reach(name, address, via);
      if (point) {
        const first = await tap(point, Math.max(clock + BETWEEN_CONTROLS_MS, Date.now()));
        outcomes.push({ address, name, first, second: await tap(point, clock + GAP_MS) });
        inView = await look([...via, name]);
      } else missed.push(`${address} ${name}`);
    }
  };

  const doubleTapAllAt = async (addresses) => {
    const seen = new Set();
    for (const address of addresses) await doubleTapAt(address, seen);
  };

  const untilSynced = (id) => page.waitForFunction((wanted) => window.probe.hasSynced(wanted), id);

  await Promise.all([page.evaluate(installProbe), page.addInitScript(installProbe)]);
  page.on('filechooser', () => {});
  return { untilSynced, doubleTapAllAt, outcomes, missed };
};
