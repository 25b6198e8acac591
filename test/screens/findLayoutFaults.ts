/**
 * Runs in the page. Describes each target under 44 points, and each text or target that crosses
 * the side of the screen outside a horizontal scroller or a map.
 */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const TARGET_SELECTOR =
    "input, textarea, a, button, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]";

  const faults = [];
  for (const element of document.querySelectorAll(`${TARGET_SELECTOR}, [dir=auto]`)) {
    if (!element.checkVisibility() || element.closest("[aria-hidden=true]")) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);

    const isTarget = element.matches(TARGET_SELECTOR) && element.ariaDisabled !== "true";
    if (isTarget && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      faults.push(`"${name}" measures ${Math.round(width)} × ${Math.round(height)}`);
    }

    let isPannable = element.closest(".leaflet-container") !== null;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      isPannable ||= getComputedStyle(parent).overflowX === "auto";
    }
    if (!isPannable && (Math.round(left) < 0 || Math.round(right) > innerWidth)) {
      faults.push(`"${name}" spans x = ${Math.round(left)} to ${Math.round(right)}`);
    }
  }
  return faults;
}
