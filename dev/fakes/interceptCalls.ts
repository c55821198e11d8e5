/** Runs in place of each call. `runCall` performs the call itself. */
type Interceptor = (callName: string, runCall: () => Promise<unknown>) => Promise<unknown>;

/** Returns `target` with `interceptor` around each of its methods, which must be asynchronous. */
export function interceptCalls<Target extends object>(
  target: Target,
  interceptor: Interceptor,
): Target {
  return new Proxy(target, {
    get(_target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) => interceptor(String(name), () => member.apply(target, args));
    },
  });
}
