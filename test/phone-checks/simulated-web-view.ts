import type { Browser, Page } from 'playwright-core';
import { pathToFileURL } from 'node:url';

type Message
  = | { type: '$$dom_ready' }
    | { type: '$$register_dom_imperative_handle_props'; data: string[] }
    | { type: '$$native_action'; data: { uid: string; actionId: string; args: never[] } };

export interface SimulatedWebView {
  page: Page;
  /** Loads the page, or reloads it. */
  load: () => Promise<void>;
  /** Calls a method of the page's handle. As on a phone, one that is not registered is lost. */
  call: (method: string, argument: unknown) => void;
}

/** Plays the native side of an exported DOM component, as Expo's webview-wrapper does. */
export async function simulateWebView(
  browser: Browser,
  htmlPath: string,
  props: object,
  actions: Record<string, (...args: never[]) => void>,
): Promise<SimulatedWebView> {
  const viewport = { width: 390, height: 500 };
  const page = await browser.newPage({ viewport, hasTouch: true, isMobile: true });
  const initialProps = { props, names: Object.keys(actions) };
  let methods: string[] = [];

  // A script that meets a page which is closing is lost there too.
  const inject = (script: string): void => void Promise.allSettled([page.evaluate(script)]);
  const emit = (detail: object): void =>
    inject(`dispatchEvent(new CustomEvent('$$dom_event', ${JSON.stringify({ detail })}))`);

  await page.exposeFunction('postToNative', (json: string) => {
    const message: Message = JSON.parse(json);
    if (message.type === '$$dom_ready') {
      emit({ type: '$$props', data: initialProps });
    } else if (message.type === '$$register_dom_imperative_handle_props') {
      methods = message.data;
    } else {
      const { uid, actionId, args } = message.data;
      actions[actionId]!(...args);
      emit({ type: '$$native_action_result', data: { uid, actionId } });
    }
  });
  const injected = JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps });
  await page.addInitScript(`window.ReactNativeWebView = {
    postMessage: json => postToNative(json),
    injectedObjectJson: () => ${JSON.stringify(injected)},
  }`);

  return {
    page,
    load: async () => {
      await page.goto(pathToFileURL(htmlPath).href);
    },
    call: (method, argument) => {
      if (methods.includes(method)) {
        inject(`window._domRefProxy.${method}(${JSON.stringify(argument)})`);
      }
    },
  };
}
