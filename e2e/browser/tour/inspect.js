// These run inside the page, so each stands alone.

/** What is wrong with the page as it is drawn now, one line a fault. */
export function findFaults(namespaces) {
  const CONTROLS =
    'button, a[href], input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const shown = (node) =>
    node.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !node.closest('[aria-hidden=true]');
  const all = (selector) => [...document.querySelectorAll(selector)].filter(shown);
  const nameOf = (node) => (node.ariaLabel || node.textContent || node.title).trim();
  const faults = [];
  const fault = (what, node) =>
    faults.push(`${what}: ${nameOf(node).slice(0, 40) || node.outerHTML}`);

  for (const control of all(CONTROLS)) {
    if (!nameOf(control)) fault('no name', control);
    const { width, height } = control.getBoundingClientRect();
    // WCAG exempts a link inside a sentence.
    const inline = getComputedStyle(control).display === 'inline';
    if (!inline && Math.min(width, height) < 43.5) fault(`${width} × ${height}`, control);
  }
  for (const node of all('[tabindex="0"]:not([role], button, a, input, textarea)')) {
    // A map takes the focus for its arrow keys.
    if (!node.closest('[data-testid=map]')) fault('no role', node);
  }

  const rawKey = new RegExp(`\\b(${namespaces.join('|')})\\.[a-zA-Z_]+|{{|undefined|NaN`);
  for (const node of all('[aria-label], [placeholder]')) {
    if (rawKey.test(`${node.ariaLabel} ${node.getAttribute('placeholder')}`))
      fault('raw key', node);
  }
  const slidesSideways = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || slidesSideways(node.parentElement));
  for (const text of all('div[dir=auto]')) {
    if (rawKey.test(text.textContent)) fault('raw key', text);
    if (text.closest('[data-testid=map]')) continue;
    const { left, right, width, height } = text.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !slidesSideways(text)) fault('off screen', text);
    if (right > text.parentElement.getBoundingClientRect().right + 1) fault('spills out', text);
    const em = parseFloat(getComputedStyle(text).fontSize);
    if (width < 3 * em && height > 3.5 * em) fault('squeezed', text);
    const cut = text.scrollWidth > text.clientWidth + 1;
    const mayEllipsize = getComputedStyle(text).textOverflow === 'ellipsis';
    if (cut && !mayEllipsize) fault('cut short', text);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return faults;
}

/**
 * Draws text as a phone set to `scale` does. The web build ignores React Native's
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree.
 */
export function enlargeText(scale) {
  function limitOf(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }
  const TEXTS = ':is(div[dir=auto], h1, input, textarea, div[dir=auto] > *):not([data-enlarged])';
  function enlarge() {
    const found = [...document.querySelectorAll(TEXTS)].map((node) => {
      const { fontSize, lineHeight } = getComputedStyle(node);
      return { node, sizes: { fontSize, lineHeight }, factor: Math.min(scale, limitOf(node)) };
    });
    for (const { node, sizes, factor } of found) {
      node.dataset.enlarged = '';
      for (const [name, size] of Object.entries(sizes)) {
        if (size.endsWith('px')) node.style[name] = `${parseFloat(size) * factor}px`;
      }
    }
  }
  new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
}

/** Scrolls whatever scrolls downward by most of its height. False once nothing moved. */
export function scrollOn() {
  const top = [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].at(-1);
  return [...(top ?? document).querySelectorAll('div')]
    .filter((node) => /auto|scroll/.test(getComputedStyle(node).overflowY))
    .map((node) => {
      const before = node.scrollTop;
      node.scrollTop += node.clientHeight * 0.9;
      return node.scrollTop > before + 24;
    })
    .includes(true);
}
