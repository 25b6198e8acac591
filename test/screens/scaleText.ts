/**
 * Runs in the page. Scales each text as a phone's font size setting does, and returns a function
 * that restores it. react-native-web drops the props that limit the scale, so they are read from
 * the element's React fiber.
 */
export function scaleText(fontScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const elements = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")];
  const scaledStyles = elements.map((element) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  });
  // An animation overrides a style without changing the attribute that React owns.
  const overrides = elements.map((element, index) =>
    element.animate(scaledStyles[index], { fill: "forwards" }),
  );
  return () => overrides.forEach((override) => override.cancel());
}
