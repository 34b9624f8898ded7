import { useDispatch, useStore } from 'react-redux';
import { useFeedback } from '../../components/Feedback';
import {
  buildBackup,
  buildRescueFile,
  deleteAllData,
  replaceWorkshop,
} from '../../redux/commands/workshop';
import { checkBackup } from '../../redux/rules/backup/import';
import { describeCounts, mapCollections } from '../../redux/rules/records/collections';
import { isRefusal } from '../../redux/rules/refusal';
import { selectIsReady, selectRecordCounts } from '../../redux/selectors/workshop';
import { inSlices, letScreenDraw } from '../inSlices';
import { useCommand } from '../useCommand';
import { useOneAtATime } from '../useOneAtATime';
import { forgetExports, pickFile, writeFile } from './files';

const SLICE_MS = 60;
const SHEET_OPENS_MS = 1000;

/** Export, import and Delete all data. `onReplaced` follows either of the last two. */
export function useBackup(onReplaced) {
  const store = useStore();
  const dispatch = useDispatch();
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const { ask, confirm, toast, showProgress } = useFeedback();

  async function withProgress(label, work) {
    const report = (share) => showProgress({ label, share });
    report(0);
    try {
      await letScreenDraw();
      return await work(report);
    } finally {
      showProgress(null);
    }
  }

  function describeStored() {
    const counts = selectRecordCounts(store.getState());
    return counts ? describeCounts(counts) : 'records that could not be read';
  }

  async function exportFile() {
    const build = selectIsReady(store.getState()) ? buildBackup : buildRescueFile;
    try {
      const handOver = await withProgress('Writing the file…', async () =>
        writeFile(await dispatch(build())),
      );
      // iOS may never answer when the user backs out of the app that they chose to share with.
      const patience = setTimeout(oneAtATime.release, SHEET_OPENS_MS);
      await handOver().finally(() => clearTimeout(patience));
    } catch {
      await ask({
        title: 'Nothing was exported',
        message: 'The file could not be written or shared. The phone’s storage may be full.',
        cancelLabel: 'Close',
      });
    }
  }

  async function chooseBackup() {
    try {
      const readText = await pickFile();
      if (!readText) return null;
      return await withProgress('Checking the backup…', async (report) =>
        inSlices(checkBackup(await readText()), SLICE_MS, report),
      );
    } catch (error) {
      const cause = isRefusal(error) ? error.message : 'The file could not be opened.';
      await ask({
        title: 'Nothing was imported',
        message: `${cause}\n\nYour records are unchanged.`,
        cancelLabel: 'Close',
      });
      return null;
    }
  }

  async function confirmReplacing(records) {
    const inFile = describeCounts(mapCollections((name) => records[name].length));
    const choice = await ask({
      title: 'Replace all records with this backup?',
      message: `On this phone: ${describeStored()}.\n\nIn the file: ${inFile}.`,
      actions: [
        { label: 'Export first', value: 'export' },
        { label: 'Replace everything', value: 'replace', kind: 'danger' },
      ],
    });
    if (choice !== 'export') return choice === 'replace';
    await exportFile();
    return confirmReplacing(records);
  }

  async function importFile() {
    const records = await chooseBackup();
    if (!records || !(await confirmReplacing(records))) return;
    if (await withProgress('Importing…', () => run(replaceWorkshop(records)))) {
      onReplaced?.();
      toast('Backup imported');
    }
  }

  async function deleteAll() {
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: `On this phone: ${describeStored()}.\n\nOnly an exported backup can bring them back.`,
      label: 'Delete everything',
    });
    if (!isConfirmed || !(await run(deleteAllData()))) return;
    onReplaced?.();
    await forgetExports().then(
      () => toast('All data deleted'),
      () => toast('The records are deleted, but the last export is still in the app’s cache.'),
    );
  }

  return {
    exportFile: oneAtATime(exportFile),
    importFile: oneAtATime(importFile),
    deleteAll: oneAtATime(deleteAll),
  };
}
