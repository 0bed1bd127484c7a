import type { Browser, BrowserContext, Page } from 'playwright-core';
import type { PreviewSettings } from '../../dev/app-settings';
import type { Bridge } from '../../dev/bridge/server';
import type { DemoLogin } from '../../dev/sample-library';
import { startBridge } from '../../dev/bridge/server';

export interface PhoneOptions extends Omit<PreviewSettings, 'bridgeUrl'> {
  width?: number;
  height?: number;
  /** Starts the app with this host in it, trusted and ready to tap. */
  demoLogin?: DemoLogin;
}

/** The app's real screens in Chromium, at a phone's size and with storage of their own. */
export class PreviewPhone {
  /** Whatever the app threw and did not catch. */
  readonly errors: Error[] = [];
  page!: Page;

  private constructor(
    readonly context: BrowserContext,
    private readonly bridge: Bridge,
    private readonly url: string,
  ) {}

  static async open(
    browser: Pick<Browser, 'newContext'>,
    url: string,
    options: PhoneOptions,
  ): Promise<PreviewPhone> {
    const { width = 390, height = 844, demoLogin, skipsOnboarding = true, ...rest } = options;
    const bridge = await startBridge({ pageOrigin: url, demoLogin });
    const context = await browser.newContext({
      viewport: { width, height },
      isMobile: true,
      hasTouch: true,
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const previewSettings: PreviewSettings = { ...rest, skipsOnboarding, bridgeUrl: bridge.url };
    await context.addInitScript(`window.previewSettings = ${JSON.stringify(previewSettings)}`);

    const phone = new PreviewPhone(context, bridge, url);
    await phone.launch();
    return phone;
  }

  /** Opens the app, at `route` if one is given. */
  async launch(route: string = '/'): Promise<Page> {
    this.page = await this.context.newPage();
    this.page.on('pageerror', error => this.errors.push(error));
    const devTools = await this.context.newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await this.page.goto(this.url + route);
    await this.page.waitForFunction('window.workbench !== undefined');
    return this.page;
  }

  /** Ends the app at once, as the system does. Its storage stays. */
  async kill(): Promise<void> {
    await this.page.close();
  }

  /** Writes `<path>-light.png` and `<path>-dark.png`. */
  async photograph(path: string): Promise<void> {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.evaluate('new Promise(done => requestIdleCallback(done, { timeout: 500 }))');
      await this.page.screenshot({ path: `${path}-${colorScheme}.png`, animations: 'disabled' });
    }
  }

  async discard(): Promise<void> {
    await this.context.close();
    this.bridge.stop();
  }
}
