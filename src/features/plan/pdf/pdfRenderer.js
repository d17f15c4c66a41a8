import { createSignal, useSignal } from '../../../components/signal.js';
import { createJobChannel } from './jobChannel.js';
import PdfWebView from './PdfWebView.js';

const HIDDEN = { containerStyle: { position: 'absolute', width: 1, height: 1, opacity: 0 } };

// A closed and reopened channel needs a fresh web view, even when React sees both changes at once.
const webViewKey = createSignal();
let webViewCount = 0;
const { open, webViewProps } = createJobChannel((isNeeded) =>
  webViewKey.set(isNeeded ? (webViewKey.get() ?? ++webViewCount) : null),
);

/** Mounted once, at the root. It holds a web view only while a PDF is open. */
function Host() {
  const key = useSignal(webViewKey);
  return key && <PdfWebView key={key} dom={HIDDEN} {...webViewProps} />;
}

export const pdfRenderer = { open, Host };
