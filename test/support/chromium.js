import { chromium } from '@playwright/test';
import which from 'which';

const onPath = ['chromium', 'chromium-browser'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
const executablePath = process.env.CHROMIUM ?? onPath;

/** The browser that CHROMIUM names, or Chromium on the PATH, or else an installed Chrome. */
export const launchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: ['--disable-gpu', '--disable-quic'],
};

export const launchChromium = () => chromium.launch(launchOptions);
