import { expect, type Page, type Route } from '@playwright/test';

import { SESSION_RECORD_KEY, SESSION_TOKEN_KEY } from '@/lib/session/storageKeys';

import type { TestSession } from './backend';
import { API_URL } from './environment';

const OFFLINE_KEY = 'e2e:isOffline';
const BLANK_PATH = '/e2e-blank';
/** A running Metro bundles the app on the first request. */
const LOAD_TIMEOUT_MS = 170_000;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Runs in the page before the app. Chromium's own offline mode would also block the app's files. */
function prepareBrowser({ apiUrl, offlineKey }: { apiUrl: string; offlineKey: string }) {
  globalThis.TEST_API_URL = apiUrl;
  // Without the Network Information API, NetInfo follows `onLine` and its two events.
  Reflect.deleteProperty(Navigator.prototype, 'connection');
  Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem(offlineKey) });
}

/**
 * Runs in the page. To reach a button in a sheet that is still rising, Playwright scrolls the
 * sheet's clipping views, which touch input cannot do.
 */
function keepClippingViewsUnscrolled() {
  function resetScroll({ target }: Event) {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  }
  addEventListener('scroll', resetScroll, true);
}

/** One device with the app installed. */
export class App {
  private isOffline = false;
  private interceptors: { url: string; handleRoute: (route: Route) => unknown }[] = [];

  private constructor(readonly page: Page) {}

  static async install(page: Page): Promise<App> {
    const app = new App(page);
    await page.addInitScript(prepareBrowser, { apiUrl: API_URL, offlineKey: OFFLINE_KEY });
    await page.addInitScript(keepClippingViewsUnscrolled);
    await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.route(`${API_URL}/**`, (route) =>
      app.isOffline ? route.abort('internetdisconnected') : route.continue(),
    );
    await page.goto(BLANK_PATH);
    return app;
  }

  /** Starts the app at `path`, signed in when a `session` is given. */
  async open(path: string, session?: TestSession) {
    if (session) await this.storeSession(session);
    await this.page.goto(path, { timeout: LOAD_TIMEOUT_MS });
    await expect(this.page.getByTestId('app')).toBeAttached({ timeout: LOAD_TIMEOUT_MS });
  }

  /** Kills the app, with no background event to save on, and starts it again at `path`. */
  async restart(path = '/') {
    await this.page.evaluate(() =>
      addEventListener('visibilitychange', (event) => event.stopImmediatePropagation(), true),
    );
    await this.page.goto(BLANK_PATH);
    await this.open(path);
  }

  goOffline() {
    return this.setOffline(true);
  }

  goOnline() {
    return this.setOffline(false);
  }

  /** Leaves matching API requests unanswered. */
  holdRequests(pathGlob: string) {
    return this.interceptRequests(pathGlob, () => undefined);
  }

  failRequests(pathGlob: string) {
    const json = { title: 'Internal error', status: 500, code: 'internal_error' };
    return this.interceptRequests(pathGlob, (route) =>
      route.fulfill({ status: json.status, headers: CORS_HEADERS, json }),
    );
  }

  stubResponse(pathGlob: string, json: unknown) {
    return this.interceptRequests(pathGlob, (route) =>
      route.fulfill({ headers: CORS_HEADERS, json }),
    );
  }

  /** Undoes `holdRequests`, `failRequests` and `stubResponse` for later requests. */
  async restoreRequests() {
    for (const { url, handleRoute } of this.interceptors.splice(0)) {
      await this.page.unroute(url, handleRoute);
    }
  }

  private async interceptRequests(pathGlob: string, handleRoute: (route: Route) => unknown) {
    for (const url of [`${API_URL}${pathGlob}`, `${API_URL}${pathGlob}?*`]) {
      this.interceptors.push({ url, handleRoute });
      await this.page.route(url, handleRoute);
    }
  }

  private async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    await this.writeStorage({ [OFFLINE_KEY]: isOffline ? 'true' : '' });
    await this.page.evaluate(
      (type) => dispatchEvent(new Event(type)),
      isOffline ? 'offline' : 'online',
    );
  }

  private storeSession({ token, user }: TestSession) {
    return this.writeStorage({
      [SESSION_TOKEN_KEY]: token,
      [SESSION_RECORD_KEY]: JSON.stringify({ user, tokenIssuedAt: Date.now() }),
    });
  }

  /** In the preview, localStorage backs both AsyncStorage and the secure store. */
  private async writeStorage(items: Record<string, string>) {
    await this.page.evaluate(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      Object.entries(items),
    );
  }
}
