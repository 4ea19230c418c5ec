// Simulates the phone's language and text size in the browser, and finds text that is cut off.

export function setSystemLanguage(page, language) {
  return page.evaluate((code) => {
    Object.defineProperty(navigator, 'languages', { value: [code], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
}

// react-native-web ignores the font scale, so this applies it as React Native does, within the
// limits of each text's allowFontScaling and maxFontSizeMultiplier.
export function setTextScale(page, textScale) {
  return page.evaluate((scale) => {
    function getScaleLimit(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey]?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    document.querySelector('#text-scale')?.remove();
    if (scale === 1) return;
    const elements = document.querySelectorAll('#root :is([dir=auto], [dir=auto] span)');
    const rules = [...elements].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getScaleLimit(element));
      element.dataset.scaled = index;
      return `[data-scaled="${index}"] { font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important; }`;
    });
    const style = Object.assign(document.createElement('style'), { id: 'text-scale' });
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, textScale);
}

/** Returns each text that extends beyond the window or a box that clips it and does not scroll. */
export function findClippedTexts(page) {
  return page.evaluate(() => {
    const TOLERANCE = 2;
    const AXES = [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ];

    function isClippedOnAxis(element, [overflow, start, end]) {
      const bounds = element.getBoundingClientRect();
      for (let box = element.parentElement; box; box = box.parentElement) {
        const mode = getComputedStyle(box)[overflow];
        if (mode === 'auto' || mode === 'scroll') return false;
        if (mode === 'visible' && box.id !== 'root') continue;
        const limits = box.getBoundingClientRect();
        if (bounds[start] < limits[start] - TOLERANCE || bounds[end] > limits[end] + TOLERANCE) {
          return true;
        }
      }
      return false;
    }

    // Only a user's own text has a line limit, and Account detail shows that text in full.
    function overflowsItself(element) {
      const { webkitLineClamp, fontSize } = getComputedStyle(element);
      const isTooTall = element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2;
      return (
        element.scrollWidth > element.clientWidth + TOLERANCE ||
        (isTooTall && webkitLineClamp === 'none')
      );
    }

    return [...document.querySelectorAll('#root div[dir=auto], #root h1')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter(
        (element) =>
          overflowsItself(element) || AXES.some((axis) => isClippedOnAxis(element, axis)),
      )
      .map((element) => element.textContent);
  });
}
