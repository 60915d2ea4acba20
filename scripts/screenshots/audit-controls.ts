import type { Page } from 'playwright-core';
import { MIN_TARGET_SIZE } from '../../src/ui/theme/metrics';

/** Returns a description of each visible control that lacks a role, a label or a 44-point target. */
export function auditControls(page: Page): Promise<string[]> {
  return page
    .locator('#root')
    .locator('[tabindex="0"], button, input, textarea')
    .evaluateAll(
      (controls, minTargetSize) =>
        controls.flatMap((control) => {
          if (!(control instanceof HTMLElement) || control.offsetParent === null) return [];
          const label = control.getAttribute('aria-label');
          const hasRole = control.hasAttribute('role') || control.tagName !== 'DIV';
          const { offsetWidth, offsetHeight } = control;
          if (!label || !hasRole) return [`Control "${label ?? control.innerText}" lacks a role or a label`];
          if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
            return [`Control "${label}" measures ${offsetWidth} × ${offsetHeight}`];
          }
          return [];
        }),
      MIN_TARGET_SIZE,
    );
}
