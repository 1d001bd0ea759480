// These run inside the page.

/** Controls under 44 points. A switch is left out, since its label is the target. */
export function smallTargets() {
  const controls = document.querySelectorAll(
    "button, select, textarea, input:not([role=switch]), [role=tab], [role=checkbox]",
  );
  const isSmall = ({ width, height }) => width > 0 && Math.min(width, height) < 43.5;
  return [...controls]
    .filter((control) => isSmall(control.getBoundingClientRect()))
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Text that runs off the screen or is cut short, outside the lines that scroll sideways. */
export function clippedElements() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("[dir=auto]:not(input, textarea)")]
    .filter((text) => {
      const { left, right, width } = text.getBoundingClientRect();
      const isOffScreen = (left < 0 || right > innerWidth + 1) && !scrollsSideways(text);
      return width > 0 && (isOffScreen || text.scrollWidth > text.clientWidth + 1);
    })
    .map((text) => text.textContent);
}

/** A phone's largest text setting. Text that limits its growth on a phone has the same limit here. */
export function doubleTextSize() {
  const mostGrowthBySize = { 28: 1.5, 20: 1.4, 14: 1.3, 11: 1 };
  const enlarged = new WeakSet();
  new MutationObserver(() => {
    const fresh = [...document.querySelectorAll("[dir=auto], span, select")].filter(
      (text) => !enlarged.has(text),
    );
    const sizes = fresh.map((text) =>
      ["fontSize", "lineHeight"].map((name) => [name, parseFloat(getComputedStyle(text)[name])]),
    );
    fresh.forEach((text, index) => {
      enlarged.add(text);
      const factor = mostGrowthBySize[sizes[index][0][1]] ?? 2;
      for (const [name, size] of sizes[index]) text.style[name] = `${size * factor}px`;
    });
  }).observe(document, { childList: true, subtree: true });
}
