/** Reuses the latest result of the pure function `compute` while its arguments have the same JSON. */
export function memoizeLatest<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let latest: {key: string; result: Result} | undefined;
  return (...args) => {
    const key = JSON.stringify(args);
    if (latest?.key !== key) {
      latest = {key, result: compute(...args)};
    }
    return latest.result;
  };
}
