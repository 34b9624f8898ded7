import { useEffect } from 'react';

/** Has the browser ask before its own Back, Reload or Close drops unsaved changes. */
export function useUnloadWarning(hasChanges) {
  useEffect(() => {
    if (!hasChanges) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasChanges]);
}
