import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import axe from 'axe-core';
import {launchBrowser, SMALL_PHONE_SIZE} from '../../support/browser.js';
import {startStack} from '../../support/stack.js';
import {TOURS} from './tour.js';

const [stack, browser] = await Promise.all([startStack(), launchBrowser()]);
after(async () => {
  await browser.close();
  await stack.close();
});

async function seriousViolations() {
  const {violations} = await window.axe.run({resultTypes: ['violations']});
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

function layoutFaults() {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({opacityProperty: true}),
    );
  const nameOf = element => element.ariaLabel ?? element.textContent;
  const controls = shown(
    'button, input, textarea, [role=switch], [role=tab], [role=radio], [role=checkbox], [role=slider]',
  ).filter(control => !control.closest('[aria-hidden=true]'));

  return [
    ...controls
      .filter(
        ({offsetWidth, offsetHeight}) =>
          Math.min(offsetWidth, offsetHeight) < 44,
      )
      .map(control => `under 44 points: ${nameOf(control)}`),
    ...controls
      .filter(control => control.getBoundingClientRect().right > innerWidth)
      .map(control => `past the edge: ${nameOf(control)}`),
    ...shown('[style*=MaterialDesignIcons]')
      .filter(icon => icon.textContent === '?')
      .map(icon => `unknown icon: ${nameOf(icon.parentElement)}`),
  ];
}

for (const [part, tour] of Object.entries(TOURS)) {
  test(`every screen of ${part} passes axe and fits a small phone`, async t => {
    const findings = [];
    await tour({
      stack,
      async open(options) {
        const viewport = SMALL_PHONE_SIZE;
        const page = await browser.open(stack.url, {...options, viewport});
        t.after(() => page.context().close());
        await page.evaluate(axe.source);
        return page;
      },
      async visit(page, name) {
        const found = [
          ...(await page.evaluate(seriousViolations)),
          ...(await page.evaluate(layoutFaults)),
          ...page.faults.splice(0),
        ];
        findings.push(...found.map(finding => `${name}: ${finding}`));
      },
    });
    assert.deepEqual(findings, []);
  });
}
