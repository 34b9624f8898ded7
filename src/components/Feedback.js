import { createContext, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from './Dialog';
import { Progress } from './Progress';
import { Toast } from './Toast';
import { Fill } from './layout';

const FeedbackContext = createContext(null);

/**
 * - `ask(question)` resolves with the chosen action's value.
 * - `confirm(question)` asks with one destructive action, named by `label`.
 * - `cancelQuestions()` answers every open one with nothing.
 * - `toast(message)`, and `showFailure(message)`, which `clearFailure()` takes away.
 * - `showProgress({ label, share })`, or null to take it away.
 */
export const useFeedback = () => useContext(FeedbackContext);

export function FeedbackProvider({ children }) {
  const [questions, setQuestions] = useState([]);
  const [toast, setToast] = useState(null);
  const [progress, setProgress] = useState(null);

  const [feedback] = useState(() => {
    const ask = (question) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setQuestions((waiting) => [...waiting, { ...question, resolve }]);
      });
    return {
      ask,
      confirm: ({ label, ...question }) =>
        ask({ ...question, actions: [{ label, value: true, kind: 'danger' }] }),
      cancelQuestions: () =>
        setQuestions((waiting) => {
          waiting.forEach(({ resolve }) => resolve());
          return waiting.length > 0 ? [] : waiting;
        }),
      toast: (message) => setToast({ message }),
      showFailure: (message) => setToast({ message, isFailure: true }),
      clearFailure: () => setToast((shown) => (shown?.isFailure ? null : shown)),
      showProgress: setProgress,
    };
  });

  function choose(value) {
    setQuestions(questions.slice(1));
    questions[0].resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      {/* A box of their own, since an absolute position ignores the keyboard's padding. */}
      <Fill>
        <Fill>{children}</Fill>
        {progress && <Progress {...progress} />}
        {toast && <Toast toast={toast} onExpire={() => setToast(null)} />}
        {questions.length > 0 && <Dialog {...questions[0]} onChoose={choose} />}
      </Fill>
    </FeedbackContext>
  );
}
