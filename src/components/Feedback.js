import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';
import { Dialog } from './Dialog';
import { Progress } from './Progress';
import { Toast } from './Toast';
import { Fill } from './layout';

const FeedbackContext = createContext(null);

/**
 * - `ask(question)` resolves with the chosen action's value once its dialog has closed.
 * - `confirm(question)` asks with one destructive action, named by `label`.
 * - `toast(message)`
 * - `showProgress({ label, share })`, or null to take it away.
 */
export const useFeedback = () => useContext(FeedbackContext);

export function FeedbackProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const [toast, setToast] = useState(null);
  const [progress, setProgress] = useState(null);
  const pending = useRef(null);

  const feedback = useMemo(() => {
    function ask(question) {
      if (pending.current) return Promise.resolve(undefined);
      setDialog({ actions: [], cancelLabel: 'Cancel', ...question, isOpen: true });
      return new Promise((resolve) => (pending.current = { resolve }));
    }
    return {
      ask,
      confirm: ({ label, ...question }) =>
        ask({ ...question, actions: [{ label, value: true, kind: 'danger' }] }),
      toast: (message) => setToast({ message }),
      showProgress: setProgress,
    };
  }, []);

  function choose(value) {
    if (!pending.current || 'value' in pending.current) return;
    pending.current.value = value;
    setDialog({ ...dialog, isOpen: false });
  }

  const finish = useCallback(() => {
    const answered = pending.current;
    pending.current = null;
    setDialog(null);
    answered?.resolve(answered.value);
  }, []);

  const expire = useCallback(() => setToast(null), []);

  return (
    <FeedbackContext value={feedback}>
      <Fill>{children}</Fill>
      {progress && <Progress {...progress} />}
      {toast && <Toast toast={toast} onExpire={expire} />}
      {dialog && <Dialog {...dialog} onChoose={choose} onClosed={finish} />}
    </FeedbackContext>
  );
}
