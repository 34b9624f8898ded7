import { useDispatch, useStore } from 'react-redux';
import { useFeedback } from '../../components/Feedback';
import { buildBackup, buildRescueFile, noteExport } from '../../redux/commands/backup';
import { selectIsReady } from '../../redux/selectors/workshop';
import { useCommand } from '../useCommand';
import { useOneAtATime } from '../useOneAtATime';
import { saveToDevice, shareFile, writeFile } from './files';
import { useFileWork } from './useFileWork';

/** Exports the workshop, or what is readable of a damaged one. `save` exists only on a phone. */
export function useExport() {
  const store = useStore();
  const dispatch = useDispatch();
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const { confirm } = useFeedback();
  const { withProgress, explain } = useFileWork();
  const explainFailure = explain(
    'Nothing was exported',
    'The file could not be written or shared. The phone’s storage may be full.',
  );

  const exportsAnyway = (flaw) =>
    confirm({
      title: 'Import would refuse this backup',
      message: `${flaw}.\n\nCorrect that record and export again, or keep this file for repair by hand.`,
      label: 'Export anyway',
    });

  async function send(handOver, keptFile) {
    const isBackup = !keptFile && selectIsReady(store.getState());
    const file = await withProgress('Checking the records…', (report) =>
      dispatch(isBackup ? buildBackup(report) : buildRescueFile(keptFile)),
    );
    if (file.flaw && !(await exportsAnyway(file.flaw))) return;
    const written = await withProgress('Writing the file…', () => writeFile(file));
    // Not awaited, since iOS may never answer.
    handOver(written).then((isSent) => isSent && isBackup && run(noteExport()), explainFailure);
  }

  const attempt = oneAtATime((...how) => send(...how).catch(explainFailure));
  return {
    share: (keptFile) => attempt(shareFile, keptFile),
    save: saveToDevice && (() => attempt(saveToDevice)),
  };
}
