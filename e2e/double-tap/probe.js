/** Runs in the page. It finds the controls on show, and notes each change that the app makes. */
exports.installProbe = () => {
  const CONTROLS =
    'button, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=row][aria-label]';
  const AREAS = '[role=dialog], [role=main], [role=complementary], main, aside';
  const SAMPLES = [
    [/latitude/i, '53.1'],
    [/longitude/i, '-2.1'],
    [/e-mail/i, 'sample@example.com'],
    [/search|address|minutes|radius/i, ''],
  ];
  const HEADER_HEIGHT = 50;
  const MOST_OF_A_LONG_CHOICE = 3;

  const changes = [];
  const outboxKeys = new Set();
  let calls = 0;

  const watch = (owner, method, note) => {
    const original = owner[method];
    owner[method] = function (...values) {
      note.apply(this, values);
      return original.apply(this, values);
    };
  };
  watch(IDBObjectStore.prototype, 'put', function (value, key) {
    if (/^basket:/.test(key)) changes.push('change the route');
    if (!/^outbox\|/.test(key) || outboxKeys.has(key)) return;
    outboxKeys.add(key);
    calls += 1;
    this.transaction.addEventListener('complete', () => (calls -= 1));
    const { op } = JSON.parse(value);
    // The app marks by itself what has been seen.
    if (!/\.(open|read)$/.test(op)) changes.push(op);
  });
  watch(XMLHttpRequest.prototype, 'open', function (method, url) {
    if (/\/api\/(sync|positions)/.test(url)) return;
    calls += 1;
    this.addEventListener('loadend', () => (calls -= 1));
    if (method !== 'GET') changes.push(`${method} ${new URL(url).pathname}`);
  });
  watch(history, 'pushState', (state, title, path) => changes.push(`go to ${path}`));
  window.open = () => changes.push('open another app');

  // Rows that differ only in their record have the same controls.
  const general = (text) =>
    text
      .replace(/, (pending|active|completed|overdue|urgent|selected)|Sample \w+|\b[A-Z\d]{6}\b|\d+/g, '#')
      .replace(/#+/g, '#');
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const shownIn = (area, selector) => [...area.querySelectorAll(selector)].filter(isShown);
  const labelOf = (element) => element.getAttribute('aria-label') ?? element.textContent;

  const titleOf = (area) => {
    const heading = shownIn(area, '[role=heading]')[0];
    const isAtTop = heading?.getBoundingClientRect().top - area.getBoundingClientRect().top < HEADER_HEIGHT;
    return isAtTop || area.role === 'dialog' ? heading?.textContent : 'Page';
  };

  const nameOf = (control) => {
    const area = !control.closest('[role=tablist]') && control.closest(AREAS);
    const title = area ? titleOf(area) : 'App';
    return general(`${title} > ${labelOf(control)}`);
  };

  const controls = () => {
    const dialog = shownIn(document, '[role=dialog]').at(-1);
    const found = shownIn(dialog ?? document, CONTROLS).filter((control) => control.ariaDisabled !== 'true');
    return dialog?.querySelector('[aria-label=Search]') ? found.slice(0, MOST_OF_A_LONG_CHOICE) : found;
  };

  const find = (name) => controls().find((control) => nameOf(control) === name);
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

  const fillFormAround = (control) => {
    const boxes = shownIn(control.closest(AREAS) ?? control, 'input:is(:not([type]), [type=text]), textarea');
    for (const box of boxes.filter(({ value }) => !value)) {
      const usual = /decimal|numeric/.test(box.inputMode) ? '5' : `Sample ${Date.now()}`;
      const text = SAMPLES.find(([label]) => label.test(labelOf(box)))?.[1] ?? usual;
      if (!text) continue;
      box.focus();
      document.execCommand('insertText', false, text);
      box.blur();
    }
  };

  /** Resolves, once the app is at rest, to the changes made since the last time. */
  const settle = async (quietMs) => {
    for (let seen = -1; calls || seen < changes.length; await pause(quietMs)) seen = calls ? -1 : changes.length;
    return changes.splice(0);
  };

  /** Fills in the control's form and brings it into view. Resolves to its middle, or to null if it is out of reach. */
  const aimAt = async (name) => {
    // A suggestion is there only while its box is empty.
    if (find(name) && !/> Use /.test(name)) fillFormAround(find(name));
    await settle(0);
    for (let tries = 0; tries < 4 && find(name); tries += 1) {
      const control = find(name);
      control.scrollIntoView({ block: tries ? 'center' : 'nearest', inline: 'nearest' });
      const { left, top, width, height } = control.getBoundingClientRect();
      const middle = { x: left + width / 2, y: top + height / 2 };
      const onTop = document.elementFromPoint(middle.x, middle.y);
      if (control.contains(onTop)) return middle;
      onTop?.closest('[role=alert]')?.querySelector('button')?.click();
      await settle(50);
    }
    return null;
  };

  const press = async (name) => {
    find(name)?.click();
    await settle(20);
  };

  window.probe = { names: () => controls().map(nameOf), aimAt, press, settle };
};
