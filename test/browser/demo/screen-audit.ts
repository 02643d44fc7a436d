import axe from "axe-core";
import { navigateInApp, pathOf, settled } from "../../tour/stop";

/** Runs in the page, so it cannot reference anything outside its body. */
async function auditVisibleScreen() {
  const MIN_TARGET_SIZE = 48;
  // Seven 48 dp columns do not fit a 320 dp viewport.
  const MIN_CALENDAR_DAY_WIDTH = 38;
  const CONTROLS = "button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";

  function getLabel(element) {
    return (element.ariaLabel ?? element.textContent).slice(0, 50);
  }

  function queryVisible(selector) {
    return [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]"),
    );
  }

  function isInHorizontalScroller(element) {
    if (!element) return false;
    const isMap = element.role === "group" && element.ariaLabel?.startsWith("Skizze");
    return (
      isMap || /auto|scroll/.test(getComputedStyle(element).overflowX) || isInHorizontalScroller(element.parentElement)
    );
  }

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
  }

  function isUndersized(element) {
    const { width, height } = element.getBoundingClientRect();
    const isCalendarDay = element.parentElement.children.length === 7 && /\d\. \S+ \d{4}/.test(element.ariaLabel);
    const minWidth = isCalendarDay ? MIN_CALENDAR_DAY_WIDTH : MIN_TARGET_SIZE;
    return Math.round(height) < MIN_TARGET_SIZE || Math.round(width) < minWidth;
  }

  // Contrast is only meaningful once colour transitions have ended.
  const transitions = document.getAnimations().filter((animation) => animation instanceof CSSTransition);
  for (const transition of transitions) transition.finish();

  const { violations } = await window.axe.run({ resultTypes: ["violations"], preload: false });
  return {
    axeViolations: violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`),
    overflowingElements: queryVisible(`[dir=auto], img, ${CONTROLS}`).filter(isOverflowing).map(getLabel),
    undersizedControls: queryVisible(CONTROLS).filter(isUndersized).map(getLabel),
    unresolvedValues: document.body.innerText.match(/{{\w+|\bundefined\b|\bNaN\b/g) ?? [],
  };
}

/** Opens each stop and returns its findings as `{ check, screen, detail }`. */
export async function auditScreens(page, stops, demo) {
  const findings = [];
  let needsReload = true;
  for (const stop of stops) {
    const path = await pathOf(stop, demo);
    if (needsReload) {
      // A navigation that changes only the fragment would not reload the page.
      if (path.includes("#")) await page.goto("about:blank");
      await page.goto(path);
      await page.evaluate(axe.source);
      await settled(page);
    } else {
      await navigateInApp(page, path);
    }
    await stop.act?.(page);
    for (const [check, details] of Object.entries(await page.evaluate(auditVisibleScreen))) {
      findings.push(...details.map((detail) => ({ check, screen: stop.name, detail })));
    }
    // Form input, dialogs and the sign-in token would survive an in-app navigation.
    needsReload = Boolean(stop.act) || stop.as === "nobody" || (await page.getByRole("dialog").count()) > 0;
  }
  return findings;
}
