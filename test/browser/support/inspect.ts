import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs in the page: what a parent could not tap, read or understand on the screen in front. */
function layoutFaults() {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const shown = [...root.querySelectorAll<HTMLElement>('div, h1, button, input, textarea')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  return shown.flatMap((element) => {
    const { left, right, width, height } = element.getBoundingClientRect();
    const text = [...element.childNodes]
      .flatMap((node) => (node.nodeType === Node.TEXT_NODE ? node.textContent : []))
      .join('');
    const name = element.ariaLabel ?? element.textContent;
    const isControl = element.matches(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]',
    );
    const isEllipsised = getComputedStyle(element).textOverflow === 'ellipsis';
    return [
      isControl && Math.min(width, height) < 43.5 && `too small to tap: ${name}`,
      (isControl || text) && (left < -0.5 || right > innerWidth + 0.5) && `off the screen: ${name}`,
      text && !isEllipsised && element.scrollWidth > element.clientWidth + 1 && `cut off: ${name}`,
      /[A-Za-z{}]/.test(text.replace(/Apple|Google/g, '')) && `not Korean: ${text}`,
    ].filter(Boolean);
  });
}

export async function faultsOn(page: Page, withAxe: boolean) {
  const { violations } = withAxe ? await new AxeBuilder({ page }).analyze() : { violations: [] };
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...serious.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    ),
    ...(await page.evaluate(layoutFaults)),
  ];
}
