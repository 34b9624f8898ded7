// A phone has no page to unload; the browser's twin of this file has.
export function useUnloadWarning() {}
