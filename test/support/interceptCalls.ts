export type Interceptor = (
  call: () => Promise<unknown>,
  methodName: string,
  args: unknown[],
) => Promise<unknown>;

/** Returns `service` with each call of its asynchronous methods routed through `intercept`. */
export function interceptCalls<Service extends object>(service: Service, intercept: Interceptor): Service {
  return new Proxy(service, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) => intercept(() => member.apply(target, args), String(name), args);
    },
  });
}
