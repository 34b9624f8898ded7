/** Builds once for each object. Records and pages are never changed in place, so that is enough. */
export function cachedByIdentity(build) {
  const built = new WeakMap();
  return (source) => {
    let result = built.get(source);
    if (result === undefined) built.set(source, (result = build(source)));
    return result;
  };
}
