// The app's end of the channel to the web view. Only JSON crosses it, and only the web view can make calls.
import base64 from 'base64-js';

const CHUNK_BYTES = 768 * 1024;

/** Returns the renderer's `open`, and the `webViewProps` that serve it. `onNeeded(bool)` says when a web view is. */
export function createJobChannel(onNeeded) {
  const files = new Map();
  const unfinished = new Map();
  const queued = [];
  let lastId = 0;
  let wakeWebView = null;

  function send(details, signal) {
    const id = ++lastId;
    queued.push({ id, ...details });
    wakeWebView?.();
    signal?.addEventListener(
      'abort',
      () => unfinished.has(id) && Promise.allSettled([send({ type: 'cancel', jobId: id })]),
    );
    return new Promise((resolve, reject) => unfinished.set(id, { resolve, reject }));
  }

  async function finishJob(id, { value, error }) {
    if (error) unfinished.get(id)?.reject(Object.assign(new Error(error.message), error));
    else unfinished.get(id)?.resolve(value);
    unfinished.delete(id);
  }

  function failStartedJobs() {
    const started = [...unfinished.keys()].filter((id) => !queued.some((job) => job.id === id));
    for (const id of started) finishJob(id, { error: { message: 'The PDF renderer stopped.' } });
  }

  async function close(documentId) {
    files.delete(documentId);
    if (files.size > 0) return void (await Promise.allSettled([send({ type: 'close', documentId })]));
    // With nothing open, the whole web view goes, and its memory with it.
    queued.length = 0;
    wakeWebView = null;
    failStartedJobs();
    onNeeded(false);
  }

  return {
    async open(bytes) {
      const documentId = ++lastId;
      files.set(documentId, bytes);
      onNeeded(true);
      try {
        return {
          pageCount: await send({ type: 'open', documentId, length: bytes.length }),
          render: (request, signal) => send({ type: 'render', documentId, request }, signal),
          close: () => close(documentId),
        };
      } catch (error) {
        await close(documentId);
        throw error;
      }
    },

    webViewProps: {
      finishJob,
      readChunk: async (documentId, offset) =>
        base64.fromByteArray(files.get(documentId).subarray(offset, offset + CHUNK_BYTES)),

      /** Waits for work. A first call may come from a web view that the system restarted, which lost what it had. */
      async takeJobs(isFirstCall) {
        if (isFirstCall) failStartedJobs();
        if (queued.length === 0) await new Promise((resolve) => (wakeWebView = resolve));
        return queued.splice(0);
      },
    },
  };
}
