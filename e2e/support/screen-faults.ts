import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const SMALLEST_TARGET_PX = 44;

async function accessFaults(page: Page): Promise<string[]> {
  // The app has no frames, so axe needs no second page to gather its results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

function smallControls(page: Page): Promise<string[]> {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`);
  return page
    .locator(['button', 'a[href]', 'input', 'textarea', 'select', ...roles].join())
    .filter({ visible: true })
    .evaluateAll(
      (controls, smallest) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const name = control.getAttribute('aria-label') ?? control.textContent;
          return Math.round(Math.min(width, height)) < smallest ? [`"${name}" is ${width} by ${height} px`] : [];
        }),
      SMALLEST_TARGET_PX,
    );
}

/** Text that sticks out of anything around it. Maps, rows made to scroll and text cut with an ellipsis may. */
function sidewaysOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults = document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : [];
    for (const text of document.querySelectorAll('[dir=auto], input, textarea')) {
      const box = text.getBoundingClientRect();
      if (box.width === 0 || text.closest('.leaflet-container')) continue;
      for (let around = text.parentElement; around; around = around.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(around);
        if (overflowX === 'auto' || textOverflow === 'ellipsis') break;
        const { left, right, width } = around.getBoundingClientRect();
        if (width === 0 || (box.left >= left - 1 && box.right <= right + 1)) continue;
        faults.push(`"${text.getAttribute('aria-label') ?? text.textContent}" overflows sideways`);
        break;
      }
    }
    return faults;
  });
}

/** What makes the screen in front hard to read or to use, one line a fault. */
export async function faultsOf(page: Page): Promise<string[]> {
  return [...(await accessFaults(page)), ...(await smallControls(page)), ...(await sidewaysOverflow(page))];
}
