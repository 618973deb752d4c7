/** Returns `compute` with a cache of its last call. Arguments are compared by identity. */
export function memoizeLastCall<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastCall: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (lastCall === undefined || lastCall.args.some((value, index) => value !== args[index])) {
      lastCall = { args, result: compute(...args) };
    }
    return lastCall.result;
  };
}

/** Like `memoizeLastCall`, with a cache for each first argument that lasts as long as it does. */
export function memoizePerObject<Arguments extends [object, ...unknown[]], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const memoizedByObject = new WeakMap<object, (...args: Arguments) => Result>();
  return (...args) => {
    let memoized = memoizedByObject.get(args[0]);
    if (memoized === undefined) {
      memoized = memoizeLastCall(compute);
      memoizedByObject.set(args[0], memoized);
    }
    return memoized(...args);
  };
}
