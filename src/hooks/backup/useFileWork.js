import { useFeedback } from '../../components/Feedback';
import { isRefusal } from '../../redux/rules/refusal';
import { letScreenDraw } from '../../redux/storage/inSlices';

/** What export and import share: a progress bar, and a dialog that says why they stopped. */
export function useFileWork() {
  const { ask, showProgress } = useFeedback();

  function withProgress(label, work) {
    const report = (share) => share !== undefined && showProgress({ label, share });
    report(0);
    return letScreenDraw()
      .then(() => work(report))
      .finally(() => showProgress(null));
  }

  /** For a `catch`. `otherwise` stands in for a cause that is not written for the user. */
  const explain = (title, otherwise) => (error) => {
    if (!isRefusal(error)) console.error(title, error);
    const message = `${isRefusal(error) ? error.message : otherwise}\n\nYour records are unchanged.`;
    return ask({ title, message, cancelLabel: 'Close' });
  };

  return { withProgress, explain };
}
