/**
 * Runs in the page. Lists what a person could not read or tap in the topmost sheet, or else on the
 * screen. `excerpts` are people's own words, which a row may shorten with an ellipsis.
 */
export function layoutFaults({ excerpts, wholeWords }) {
  const { document, getComputedStyle, innerWidth, innerHeight, NodeFilter } = globalThis;
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const controls =
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const slack = 2;
  const leastScrollRoom = 56;
  const faults = new Set();
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('svg, [aria-hidden=true]:has([role=heading])');
  const axes = [
    { from: 'left', to: 'right', overflow: 'overflowX', length: innerWidth },
    { from: 'top', to: 'bottom', overflow: 'overflowY', length: innerHeight },
  ];
  const fits = (inner, outer, { from, to }) =>
    inner[from] >= outer[from] - slack && inner[to] <= outer[to] + slack;

  /** Whether it is in sight, or can be scrolled there. */
  function isReachable(box, element, axis) {
    if (!element) return fits(box, { [axis.from]: 0, [axis.to]: axis.length }, axis);
    const frame = element.getBoundingClientRect();
    const overflow = getComputedStyle(element)[axis.overflow];
    // The map, which is dragged.
    if (overflow === 'clip') return true;
    if (overflow === 'visible' || fits(box, frame, axis))
      return isReachable(box, element.parentElement, axis);
    const hasRoom = frame[axis.to] - frame[axis.from] >= leastScrollRoom;
    return overflow !== 'hidden' && hasRoom && isReachable(frame, element.parentElement, axis);
  }
  const isCutOff = (box, element) => axes.some((axis) => !isReachable(box, element, axis));

  for (const control of [...root.querySelectorAll(controls)].filter(isShown)) {
    const name = (control.ariaLabel ?? control.textContent).slice(0, 50);
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < 43.5) faults.add(`under 44 points: ${name}`);
    if (isCutOff(box, control.parentElement)) faults.add(`out of reach: ${name}`);
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const { currentNode: node } = texts;
    const { data: text, parentElement: element } = node;
    if (!text.trim() || !isShown(element) || element.matches('textarea')) continue;
    const isOwnWords = excerpts.some((excerpt) => text.includes(excerpt));
    if (isOwnWords && getComputedStyle(element).textOverflow === 'ellipsis') continue;

    const control = element.closest(controls)?.getBoundingClientRect();
    for (const { 0: word, index } of text.matchAll(/[^\s–-]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const box = range.getBoundingClientRect();
      if (isCutOff(box, element)) faults.add(`cut off: ${text.slice(0, 50)}`);
      if (control && !fits(box, control, axes[0])) faults.add(`spills over: ${text.slice(0, 50)}`);
      if (word.length <= wholeWords && !/[@/]/.test(word) && range.getClientRects().length > 1)
        faults.add(`broken word: ${word}`);
    }
  }
  return [...faults].slice(0, 8);
}

/** Waits until a change of size or colours has been drawn. */
export const nextFrames = (page) =>
  page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
