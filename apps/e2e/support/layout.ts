/** Runs in the page. Names what sticks out sideways, text that a frame cuts, and each control that scrolling can't bring whole under a finger. */
export function findLayoutFaults(): string[] {
  const CONTROLS =
    'button, input, textarea, a[href], [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]';
  const SLACK = 1.5;
  const LEAST_READING_ROOM = 96;
  const { clientWidth: width, clientHeight: height } = document.documentElement;

  const nameOf = (element: Element) =>
    (element.ariaLabel ?? element.textContent).slice(0, 60);
  const ancestorsOf = ({ parentElement: parent }: Element): Element[] =>
    parent ? [parent, ...ancestorsOf(parent)] : [];
  const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') =>
    ['auto', 'scroll'].includes(getComputedStyle(element)[axis]);
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    element.getBoundingClientRect().width > SLACK &&
    !element.closest('[aria-hidden=true], [inert]');

  function sticksOut(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    return (
      (left < -SLACK || right > width + SLACK) &&
      !ancestorsOf(element).some((each) => scrolls(each, 'overflowX'))
    );
  }

  // `scrollIntoView` would also move boxes that hide their overflow, which no finger can.
  function scrollTo(control: Element) {
    for (const box of ancestorsOf(control)) {
      const inner = control.getBoundingClientRect();
      const outer = box.getBoundingClientRect();
      if (scrolls(box, 'overflowY')) box.scrollTop += inner.top - outer.top;
      if (scrolls(box, 'overflowX')) box.scrollLeft += inner.left - outer.left;
    }
  }

  function isClipped(control: Element) {
    const inner = control.getBoundingClientRect();
    const frame = ancestorsOf(control).find(
      (each) => getComputedStyle(each).overflowY !== 'visible',
    );
    if (frame && scrolls(frame, 'overflowY')) return false;
    const { top, bottom } = frame?.getBoundingClientRect() ?? {
      top: 0,
      bottom: height,
    };
    return inner.top < top - SLACK || inner.bottom > bottom + SLACK;
  }

  function isCovered(control: Element) {
    if (getComputedStyle(control).pointerEvents === 'none') return false;
    const {
      x,
      y,
      width: across,
      height: down,
    } = control.getBoundingClientRect();
    const hit = document.elementFromPoint(
      x + across / 2,
      y + Math.min(down / 2, 22),
    );
    return !control.contains(hit);
  }

  const isSqueezed = (box: Element) =>
    scrolls(box, 'overflowY') &&
    !box.matches(CONTROLS) &&
    box.clientHeight < Math.min(box.scrollHeight - SLACK, LEAST_READING_ROOM);

  // A row of tags hides whole tags on purpose, so only text that a frame's edge crosses counts.
  function isCut(text: Element) {
    const frame = ancestorsOf(text).find(
      (each) => getComputedStyle(each).overflowY !== 'visible',
    );
    if (!frame || scrolls(frame, 'overflowY')) return false;
    const { top, bottom } = text.getBoundingClientRect();
    const edge = frame.getBoundingClientRect().bottom;
    return top < edge - SLACK && bottom > edge + SLACK;
  }

  const faults = [...document.querySelectorAll(`[dir=auto], ${CONTROLS}`)]
    .filter((element) => isShown(element) && sticksOut(element))
    .map((element) => `Sticks out sideways: ${nameOf(element)}`);
  for (const text of document.querySelectorAll('[dir=auto]'))
    if (isCut(text) && isShown(text)) faults.push(`Cut: ${nameOf(text)}`);
  for (const box of document.querySelectorAll('div'))
    if (isSqueezed(box) && isShown(box))
      faults.push(`No room to read: ${nameOf(box)}`);
  for (const control of [...document.querySelectorAll(CONTROLS)].filter(
    isShown,
  )) {
    scrollTo(control);
    if (isClipped(control)) faults.push(`Clipped: ${nameOf(control)}`);
    else if (isCovered(control))
      faults.push(`Out of reach: ${nameOf(control)}`);
  }
  return faults;
}

export type Way = 'top' | 'down' | 'end';

/** Runs in the page. Scrolls whatever is on show and can scroll, and says whether anything moved. */
export function scrollOn(way: Way): boolean {
  const boxes = [...document.querySelectorAll('div')].filter(
    (box) =>
      ['auto', 'scroll'].includes(getComputedStyle(box).overflowY) &&
      !box.closest('[aria-hidden=true]'),
  );
  return boxes
    .map((box) => {
      const before = box.scrollTop;
      const next = before + box.clientHeight * 0.8;
      box.scrollTop = { top: 0, down: next, end: box.scrollHeight }[way];
      return Math.abs(box.scrollTop - before) > 24;
    })
    .includes(true);
}
