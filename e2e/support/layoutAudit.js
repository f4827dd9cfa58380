// These functions run in the page, so each one is self-contained.

/** The names of the visible controls that are smaller than 44 × 44. */
export function findSmallTargets() {
  const MIN_SIZE = 43.5;
  const roles = ["button", "checkbox", "radio", "switch", "slider", "tab"];
  const selector = [
    "button",
    "input",
    "textarea",
    ...roles.map((role) => `[role=${role}]`),
  ].join();
  return [...document.querySelectorAll(selector)]
    .filter(
      (control) =>
        control.checkVisibility() && !control.closest("[aria-hidden=true]"),
    )
    .map((control) => ({ control, box: control.getBoundingClientRect() }))
    .filter(({ box }) => Math.min(box.width, box.height) < MIN_SIZE)
    .map(
      ({ control, box }) =>
        `${control.ariaLabel ?? control.textContent}: ${box.width} × ${box.height}`,
    );
}

/**
 * The visible text that is cut off, runs off the screen or breaks inside a short
 * word. An ellipsis is allowed inside a button, which opens the whole text. The
 * board and the tag filter scroll sideways, so they may extend past the screen.
 */
export function findClippedText() {
  const MAX_UNBREAKABLE_WORD_LENGTH = 12;

  function hasBrokenWord(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(/\p{L}+/gu)].some(
      ({ 0: word, index }) => {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return (
          word.length <= MAX_UNBREAKABLE_WORD_LENGTH &&
          /^\w+$/.test(word) &&
          range.getClientRects().length > 1
        );
      },
    );
  }

  function describeFault(textNode) {
    const element =
      textNode.parentElement.closest("[dir]") ?? textNode.parentElement;
    const box = element.getBoundingClientRect();
    const isSideScrolled = element.closest(
      "[data-testid=board], [aria-label='Filter by tag']",
    );
    const isCut =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4;
    if (isCut && !isSideScrolled && !element.closest("button, [role=button]"))
      return "cut off";
    if (!isSideScrolled && (box.left < -1 || box.right > innerWidth + 1))
      return "off screen";
    // An ellipsis splits the last word that it shortens.
    return !isCut && hasBrokenWord(textNode) ? "broken word" : null;
  }

  const faults = [];
  const walker = document.createTreeWalker(
    document.getElementById("root"),
    NodeFilter.SHOW_TEXT,
  );
  while (walker.nextNode()) {
    const { currentNode } = walker;
    const parent = currentNode.parentElement;
    if (
      !parent.checkVisibility() ||
      parent.closest("[aria-hidden=true], textarea")
    )
      continue;
    const fault = describeFault(currentNode);
    if (fault) faults.push(`${fault}: ${currentNode.data.slice(0, 40)}`);
  }
  return faults;
}
