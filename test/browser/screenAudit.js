import { source as axeSource } from 'axe-core';
import { TRANSLATIONS } from '../../frontend/mobile/src/locales/createI18n';

const UNTRANSLATED_TEXT = new RegExp(
  `\\b(${Object.keys(TRANSLATIONS.en).join('|')})\\.[a-z]\\w+|{{|undefined|\\bnull\\b|NaN`,
  'g',
);

/** Runs in the page. Lists text that is wider than its box or the screen, and targets under 48 dp. */
function listLayoutProblems() {
  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    // Filter chips scroll sideways by design.
    const canScroll =
      parentElement.closest('[role=radiogroup]')?.scrollWidth >
      window.innerWidth;
    const isOffScreen =
      parentElement.getBoundingClientRect().right > window.innerWidth + 1 &&
      !canScroll;
    if (
      isOffScreen ||
      parentElement.scrollWidth > parentElement.clientWidth + 1
    )
      problems.push(`overflow: ${textContent}`);
  }
  for (const target of document.querySelectorAll(
    'button, [role=radio], input, select, textarea',
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 47.5)
      problems.push(`small target: ${target.ariaLabel ?? target.textContent}`);
  }
  return problems;
}

/** Runs in the page. Imitates a phone's large-text setting, which leaves icons and charge rings alone. */
export function enlargeText(scale) {
  for (const element of document.querySelectorAll(
    '[dir]:not([data-enlarged], [role=img] *)',
  )) {
    const { fontFamily, fontSize } = getComputedStyle(element);
    if (fontFamily.includes('Noto'))
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.dataset.enlarged = 'true';
  }
}

async function listAxeFindings(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ content: axeSource });
    // A toast caught while it fades would fail the contrast check at random.
    await page.addStyleTag({ content: '[role=status] { visibility: hidden }' });
  }
  const violations = await page.evaluate(() =>
    window.axe
      .run({ resultTypes: ['violations'] })
      .then(result => result.violations),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

export async function auditScreen(page) {
  const text = await page.locator('body').innerText();
  return [
    ...(await listAxeFindings(page)),
    ...(await page.evaluate(listLayoutProblems)),
    ...(text.match(UNTRANSLATED_TEXT) ?? []).map(
      match => `untranslated: ${match}`,
    ),
  ];
}
