// Hosts the phones' exported PDF web view in Chromium, from file://, behind the app's real job channel.
// The message format is that of Expo's DOM component bridge.
import { readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createJobChannel } from '../../src/features/plan/pdf/jobChannel.js';

const BUNDLE_DIRECTORY = 'dist-phones/www.bundle';

function installBridge(actionNames) {
  const injectedObject = { EXPO_DOM_HOST_OS: 'android', initialProps: { names: actionNames, props: {} } };
  window.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify(injectedObject),
    async postMessage(message) {
      const { type, data } = JSON.parse(message);
      if (type !== '$$native_action') return;
      const result = await window.callNativeAction(data.actionId, data.args);
      const detail = { type: '$$native_action_result', data: { uid: data.uid, actionId: data.actionId, result } };
      window.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
    },
  };
}

/** Returns the renderer's `open(bytes)`. */
export async function loadPhoneRenderer(page) {
  const { open, webViewProps } = createJobChannel(() => {});
  await page.exposeFunction('callNativeAction', (actionName, args) => webViewProps[actionName](...args));
  await page.addInitScript(installBridge, Object.keys(webViewProps));
  const htmlFileName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith('.html'));
  await page.goto(pathToFileURL(`${BUNDLE_DIRECTORY}/${htmlFileName}`).href);
  return open;
}
