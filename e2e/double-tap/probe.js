/** Runs in the page. It finds the controls on show, and notes each change that the app makes. */
exports.installProbe = () => {
  const CONTROLS =
    'button, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=row][aria-label]';
  const TEXT_BOXES = 'input:is(:not([type]), [type=text], [type=email], [type=password]), textarea';
  const SAMPLES = [
    [/latitude/i, () => '53.1'],
    [/longitude/i, () => '-2.1'],
    [/e-mail/i, () => `${crypto.randomUUID()}@example.com`],
    [/(invite|reset) code/i, () => 'ABCDEF'],
    [/tile address/i, () => `${location.origin}/{z}/{x}/{y}.png`],
    [/search|address|minutes|radius/i, () => ''],
  ];
  const WAYS_OUT_OF_A_DIALOG = ['Discard', 'Close'];
  // What these undo is kept when a screen starts afresh.
  const RESETS = ['Clear filters', 'Clear all filters', 'Show map', 'Fit to sites'];
  const MOST_OF_A_LONG_CHOICE = 3;
  const MOST_DIALOGS = 4;
  const PATIENCE_MS = 60_000;

  const changes = [];
  const outboxKeys = new Set();
  const pulls = [];
  let calls = 0;

  const watch = (owner, method, note) => {
    const original = owner[method];
    owner[method] = function (...values) {
      note.apply(this, values);
      return original.apply(this, values);
    };
  };
  const waitFor = (target, event) => {
    calls += 1;
    target.addEventListener(event, () => (calls -= 1));
  };
  watch(IDBObjectStore.prototype, 'put', function (value, key) {
    if (/^basket:/.test(key)) changes.push('change the route');
    if (/^sign-out\|/.test(key)) waitFor(this.transaction, 'complete');
    if (!/^outbox\|/.test(key) || outboxKeys.has(key)) return;
    outboxKeys.add(key);
    waitFor(this.transaction, 'complete');
    const { op } = JSON.parse(value);
    // The app marks by itself what has been seen.
    if (!/\.(open|read)$/.test(op)) changes.push(op);
  });
  watch(XMLHttpRequest.prototype, 'open', function (method, url) {
    if (method === 'GET' && url.includes('/api/sync')) pulls.push(this);
    if (/\/api\/(sync|positions)/.test(url)) return;
    waitFor(this, 'loadend');
    if (method !== 'GET') changes.push(`${method} ${new URL(url).pathname}`);
  });
  watch(history, 'pushState', (state, title, path) => changes.push(`go to ${path}`));
  watch(history, 'go', () => {
    calls += 1;
    addEventListener('popstate', () => (calls -= 1), { once: true });
  });
  window.open = () => changes.push('open another app');

  const isShown = (element) =>
    !element.closest('[aria-hidden=true]') && element.checkVisibility({ visibilityProperty: true });
  const shownIn = (area, selector) => [...area.querySelectorAll(selector)].filter(isShown);
  const lastShown = (selector) => shownIn(document, selector).at(-1);
  const labelOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const dialog = () => lastShown('[aria-modal=true]');

  // The navigation round the screens is taken with the first screen.
  const area = () => {
    const pane = location.pathname !== '/' && (lastShown('[role=complementary]') ?? lastShown('[role=main]'));
    return dialog() ?? (pane || document);
  };

  // Rows that differ only in their record or their day have the same controls.
  const VARYING = [
    /Sample \w+|\b[A-Z\d]{6}\b|\d+/,
    /\b(pending|active|completed|overdue|urgent|selected|no open tasks)\b/,
    /\b(Mon|Tues?|Wed(nes)?|Thu(rs)?|Fri|Sat(ur)?|Sun)(day)?\b/,
    /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\b/,
  ];
  const ANY_VARYING = new RegExp(`(([ ,:]*)(${VARYING.map(({ source }) => source).join('|')}))+`, 'g');

  /** The controls on show, by their names. The first stands for all of one name. */
  const controls = () => {
    const open = dialog();
    const found = shownIn(area(), CONTROLS).filter((control) => control.ariaDisabled !== 'true');
    if (!open) found.unshift(...shownIn(document, '[role=alert] [aria-label=Undo]'));
    const isLong = open?.querySelector('[aria-label=Search]');
    const named = new Map();
    for (const control of isLong ? found.slice(0, MOST_OF_A_LONG_CHOICE) : found) {
      const label = control.matches('.leaflet-marker-icon')
        ? labelOf(control).split(',')[0] + ' marker'
        : labelOf(control);
      const name = (open ? `${labelOf(open)} > ${label}` : label).replace(ANY_VARYING, ' #').trim();
      if (!named.has(name)) named.set(name, control);
    }
    return named;
  };

  // After a tap, Chromium may hold back requestIdleCallback for seconds, though it has nothing to do.
  const idle = () =>
    new Promise((resolve) => requestAnimationFrame(() => scheduler.postTask(resolve, { priority: 'background' })));
  const isBusy = () => calls > 0 || Boolean(lastShown('button [role=progressbar]'));

  /** Resolves, once the app is at rest, to the changes made since the last time. */
  const settle = async () => {
    const giveUpAt = Date.now() + PATIENCE_MS;
    for (let known = -1; isBusy() || known < changes.length; await idle()) {
      if (Date.now() > giveUpAt) throw new Error(`The app did not come to rest at ${location.pathname}`);
      known = isBusy() ? -1 : changes.length;
    }
    return changes.splice(0);
  };

  const press = async (control) => {
    if (!control) return;
    control.click();
    await settle();
  };
  const labelled = (labels, within) =>
    labels.flatMap((label) => shownIn(within, CONTROLS).find((control) => labelOf(control) === label) ?? []);

  const fillForm = async () => {
    const typed = shownIn(area(), TEXT_BOXES).filter((box) => {
      const usual = /decimal|numeric/.test(box.inputMode) ? '5' : `Sample ${Date.now()}`;
      const text = SAMPLES.find(([label]) => label.test(labelOf(box)))?.[1]() ?? usual;
      if (box.value || !text) return false;
      box.focus();
      document.execCommand('insertText', false, text);
      box.blur();
      return true;
    });
    if (typed.length) await settle();
  };

  const closeDialogs = async () => {
    for (let left = MOST_DIALOGS; left && dialog(); left -= 1) await press(labelled(WAYS_OUT_OF_A_DIALOG, dialog())[0]);
  };

  const isAt = (address) => location.pathname === address.split('?')[0];

  /** Goes to the address as Back would, without loading the page. With a query that is new, the screen starts afresh. */
  const goTo = async ({ address, isAfresh }) => {
    await closeDialogs();
    if (isAt(address) && !isAfresh) return;
    const url = new URL(address, location.origin);
    if (isAfresh) url.searchParams.set('at', performance.now());
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await settle();
    await closeDialogs();
    if (isAfresh) for (const label of RESETS) await press(labelled([label], area())[0]);
  };

  /** The controls of the screen at this address, before and after its form is filled in. Another screen has none. */
  const namesAt = async (address) => {
    if (!isAt(address)) return [];
    const before = [...controls().keys()];
    await fillForm();
    return [...new Set([...before, ...controls().keys()])];
  };

  /** Presses those of `via` that it takes to find the control. Resolves to its middle, or null if it is out of reach. */
  const aimAt = async ({ name, address, via = [] }) => {
    const find = () => isAt(address) && controls().get(name);
    // A suggestion is there only while its box is empty.
    const prepare = () => isAt(address) && !/^Use /.test(name) && fillForm();
    await prepare();
    for (const step of via) if (!find()) await press(controls().get(step)).then(prepare);
    for (const block of ['nearest', 'center', 'center']) {
      const control = find();
      if (!control) break;
      control.scrollIntoView({ block, inline: 'nearest' });
      const { left, top, width, height } = control.getBoundingClientRect();
      const middle = { x: left + width / 2, y: top + height / 2 };
      const onTop = document.elementFromPoint(middle.x, middle.y);
      if (control.contains(onTop)) return middle;
      await press(onTop?.closest('[role=alert]')?.querySelector('button'));
    }
    return null;
  };

  // The app asks again only when it has taken in the last answer.
  const hasSynced = (id) => pulls.slice(0, -1).some(({ responseText }) => responseText.includes(id));

  window.probe = { hasSynced, goTo, namesAt, aimAt, settle };
};
