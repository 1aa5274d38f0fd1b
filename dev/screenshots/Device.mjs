import { createRequire } from 'node:module';
import path from 'node:path';

import { DEMO_PASSWORD } from '../seed/demoUsers.mjs';
import { waitUntil } from '../support/processes.mjs';
import {
  installQueryInterceptor,
  isContentLoaded,
  isDatabaseIdle,
  listControlProblems,
  stopSpinners,
} from './pageScripts.mjs';

const require = createRequire(import.meta.url);

const LARGE_SCREEN = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_SCREEN = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];
const MIN_TARGET_SIZE = 48;
const ACTION_TIMEOUT_MS = 90_000;
const LAUNCH_TIMEOUT_MS = 120_000;
// Layout, list measurement and image fades have no common completion event.
const RENDER_DELAY_MS = 400;
const PHOTO_IDLE_TIME_MS = 2000;
const QUERY_IDLE_TIME_MS = 400;
const QUERY_FAULT_STORAGE_KEY = 'queryFault';

const DEFAULT_OPTIONS = {
  email: null,
  language: 'en',
  fontScale: 1,
  hasMapKeys: true,
  permissions: ['camera', 'geolocation'],
};

/** One installation of the app, in its own browser context. Scenes drive it by role and name. */
export class Device {
  #environment;
  #options;
  #devToolsSession;
  #sceneName;
  #centeredText = null;
  #isSignedIn = false;
  #hasQueryFault = false;
  #lastPhotoRequestTime = 0;

  /** `options` overrides DEFAULT_OPTIONS. With an `email`, each scene starts signed in. */
  static async create(environment, options) {
    const device = new Device();
    device.#environment = environment;
    device.#options = { ...DEFAULT_OPTIONS, ...options };
    const { language, permissions } = device.#options;
    const context = await environment.browser.newContext({
      hasTouch: true,
      locale: language === 'en' ? 'en-GB' : language,
      geolocation: { latitude: 51.38742, longitude: 0.54318, accuracy: 4 },
      permissions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
    await context.addInitScript(installQueryInterceptor, QUERY_FAULT_STORAGE_KEY);
    await context.addInitScript(stopSpinners);
    device.page = await context.newPage();
    device.page.on('pageerror', (error) => device.#reportProblem(`uncaught ${error.message}`));
    device.page.on('request', (request) => {
      if (request.url().includes('/photos/')) device.#lastPhotoRequestTime = Date.now();
    });
    device.#devToolsSession = await context.newCDPSession(device.page);
    return device;
  }

  /** Restores the network and the database, and launches the app. Its stored data is kept. */
  async startScene(sceneName) {
    const { preview, backend } = this.#environment;
    this.#sceneName = sceneName;
    if (this.#hasQueryFault) await this.restoreQueries();
    await this.page.goto('about:blank');
    await this.restoreNetwork();
    await this.#setScreen(LARGE_SCREEN);
    const { fontScale, hasMapKeys } = this.#options;
    const searchParams = new URLSearchParams({ apiUrl: backend.apiUrl, fontScale, hasMapKeys });
    await this.page.goto(`${preview.url}/?${searchParams}`);
    if (this.#options.email && !this.#isSignedIn) {
      await this.signIn(this.#options.email);
      this.#isSignedIn = true;
    }
  }

  async signIn(email, password = DEMO_PASSWORD) {
    await this.fillField(this.getString('account:fields.email'), email);
    await this.fillField(this.getString('account:fields.password'), password);
    await this.pressControl(this.getString('account:signIn.submit'));
  }

  /** Returns the string for `key` (`namespace:path.in.file`) in the device's language. */
  getString(key) {
    const [namespace, keyPath] = key.split(':');
    const strings = require(`../../locales/${this.#options.language}/${namespace}.json`);
    return keyPath.split('.').reduce((value, segment) => value[segment], strings);
  }

  /** Presses a control for each of `names`, in order. Of several matches, the topmost is last. */
  async pressControl(...names) {
    for (const name of names) {
      const locators = CONTROL_ROLES.map((role) =>
        this.page.getByRole(role, { name, exact: true }),
      );
      await locators
        .reduce((union, locator) => union.or(locator))
        .last()
        .click();
    }
  }

  fillField(label, text) {
    const inputs = this.page.locator('input:visible, textarea:visible');
    return this.page.getByLabel(label, { exact: true }).and(inputs).last().fill(text);
  }

  #findText(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  waitForText(text, options) {
    return this.#findText(text).waitFor(options);
  }

  /** Centres `text`, now and at each size of the next capture. */
  async scrollToText(text) {
    await this.waitForText(text);
    this.#centeredText = text;
    await this.#scrollToCenteredText();
  }

  #scrollToCenteredText() {
    return this.#findText(this.#centeredText).evaluateAll(([element]) =>
      element?.scrollIntoView({ block: 'center' }),
    );
  }

  goOffline() {
    return this.page.context().setOffline(true);
  }

  /** Leaves requests for the API path `pathname` unanswered. */
  stallRequests(pathname) {
    return this.page.route(`${this.#environment.backend.apiUrl}${pathname}*`, () => {});
  }

  /** Answers requests for the API path `pathname` with an error. */
  failRequests(pathname, { status = 500, code = 'internal_error' } = {}) {
    const json = { code, message: 'Simulated', fields: null, limit: null };
    return this.page.route(`${this.#environment.backend.apiUrl}${pathname}*`, (route) =>
      route.fulfill({ status, json }),
    );
  }

  async restoreNetwork() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().setOffline(false);
  }

  /**
   * Holds the first local statement whose SQL matches the RegExp `pattern`, and so every statement
   * queued behind it, until restoreQueries. The fault outlasts a reload.
   */
  stallQueries(pattern) {
    return this.#setQueryFault({ kind: 'stall', pattern: pattern.source });
  }

  /** Rejects each local statement whose SQL matches the RegExp `pattern`, until restoreQueries. */
  failQueries(pattern) {
    return this.#setQueryFault({ kind: 'fail', pattern: pattern.source });
  }

  restoreQueries() {
    return this.#setQueryFault(null);
  }

  /** Captures the state once `expectedText` is shown and nothing is left to load or download. */
  async captureState(stateName, expectedText) {
    if (expectedText) await this.waitForText(expectedText);
    await this.page.waitForFunction(isContentLoaded);
    await this.page.waitForFunction(isDatabaseIdle, QUERY_IDLE_TIME_MS);
    await waitUntil(() => Date.now() - this.#lastPhotoRequestTime > PHOTO_IDLE_TIME_MS, {
      description: 'photo transfers to end',
    });
    await this.captureImmediately(stateName);
  }

  /** Saves the screen at both sizes and checks its controls. */
  async captureImmediately(stateName) {
    for (const screen of [LARGE_SCREEN, SMALL_SCREEN]) {
      await this.#setScreen(screen);
      await this.page.waitForTimeout(RENDER_DELAY_MS);
      if (this.#centeredText) await this.#scrollToCenteredText();
      await this.saveImage(stateName);
      const problems = await this.page.evaluate(listControlProblems, MIN_TARGET_SIZE);
      problems.forEach((problem) => this.#reportProblem(problem));
    }
    this.#centeredText = null;
    await this.#setScreen(LARGE_SCREEN);
  }

  saveImage(stateName) {
    const { width, height } = this.page.viewportSize();
    const fileName = `${this.#sceneName}-${stateName}.png`;
    return this.page.screenshot({
      path: path.join(this.#environment.outputDirectory, `${width}x${height}`, fileName),
      animations: 'disabled',
    });
  }

  close() {
    return this.page.context().close();
  }

  #setQueryFault(fault) {
    this.#hasQueryFault = fault !== null;
    return this.page.evaluate(
      ([key, json]) => sessionStorage.setItem(key, json),
      [QUERY_FAULT_STORAGE_KEY, JSON.stringify(fault)],
    );
  }

  async #setScreen({ width, height, insets }) {
    await this.#devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize({ width, height });
  }

  #reportProblem(description) {
    this.#environment.problems.add(`${this.#sceneName}: ${description}`);
  }
}
