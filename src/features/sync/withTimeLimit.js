const TIME_LIMIT_MS = 60_000;

function inTime(work) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('It took too long to answer.')), TIME_LIMIT_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A cloud drive can stall for good, and that must not hold the sync lock for good. */
export const withTimeLimit = (store) =>
  Object.fromEntries(
    ['put', 'get', 'list', 'delete'].map((method) => [method, (...details) => inTime(store[method](...details))]),
  );
