import { useDispatch, useStore } from 'react-redux';
import { useFeedback } from '../../components/Feedback';
import {
  prepareImport,
  readSafetyCopy,
  replaceWorkshop,
  takeSafetyCopy,
} from '../../redux/commands/backup';
import { deleteAllData } from '../../redux/commands/workshop';
import { describeLists, describeReplacement } from '../../redux/rules/backup/question';
import { quoted } from '../../redux/rules/format/text';
import { selectCopies, selectLists } from '../../redux/selectors/workshop';
import { useCommand } from '../useCommand';
import { useOneAtATime } from '../useOneAtATime';
import { forgetExports, pickFile } from './files';
import { useExport } from './useExport';
import { useFileWork } from './useFileWork';

const IMPORT = { reason: 'import', done: 'Backup imported', failed: 'Nothing was imported' };
const RESTORE = { reason: 'restore', done: 'Safety copy restored', failed: 'Nothing was restored' };

/** The three ways to replace every record. `onReplaced` follows any of them. */
export function useReplace(onReplaced) {
  const store = useStore();
  const dispatch = useDispatch();
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const exporting = useExport();
  const { ask, confirm, toast } = useFeedback();
  const { withProgress, explain } = useFileWork();

  async function askToReplace(question) {
    const choice = await ask({
      ...question,
      actions: [
        { label: 'Export first', value: 'export' },
        { label: 'Replace everything', value: 'replace', kind: 'danger' },
      ],
    });
    if (choice !== 'export') return choice === 'replace';
    await exporting.share();
    return askToReplace(question);
  }

  async function copyFirst(reason) {
    const isCopied = await withProgress('Making a safety copy…', () =>
      dispatch(takeSafetyCopy(reason)),
    );
    const { flaw } = selectCopies(store.getState());
    if (isCopied && !flaw) return true;
    const cause = isCopied
      ? `It could not be restored. ${flaw}`
      : 'The phone’s storage may be full';
    return askToReplace({
      title: 'A safety copy could not be made',
      message: `${cause}.\n\nNothing has been replaced yet. If you go on, only an export can bring the current records back.`,
    });
  }

  /** The first of the files that passes the checks. */
  function firstSound([file, ...others], report) {
    return file
      .readText()
      .then((text) => dispatch(prepareImport(text, report)))
      .then(
        (backup) => ({ ...backup, name: file.name }),
        (error) => (others.length > 0 ? firstSound(others, report) : Promise.reject(error)),
      );
  }

  async function replaceFrom(files, { reason, done }) {
    const backup = await withProgress('Checking the backup…', (report) =>
      firstSound(files, report),
    );
    const isWanted = await askToReplace({
      title: 'Replace all records with this backup?',
      message: describeReplacement(selectLists(store.getState()), backup),
    });
    if (!isWanted || !(await copyFirst(reason))) return;
    if (await withProgress('Replacing the records…', () => run(replaceWorkshop(backup, reason)))) {
      onReplaced?.();
      toast(done);
    }
  }

  async function importFile() {
    const file = await pickFile();
    const name = file?.name ? quoted(file.name) : 'This file';
    if (file) await replaceFrom([{ ...file, name }], IMPORT);
  }

  const asFile = (copy) => ({
    name: 'This safety copy',
    readText: () => dispatch(readSafetyCopy(copy)),
  });

  async function deleteAll() {
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: `On this phone: ${describeLists(selectLists(store.getState()))}.\n\nThis deletes the safety copies too. Only an exported backup can bring the records back.`,
      label: 'Delete everything',
    });
    if (!isConfirmed || !(await run(deleteAllData()))) return;
    onReplaced?.();
    await forgetExports().then(
      () => toast('All data deleted'),
      () => toast('The records are deleted, but the last export is still in the app’s cache.'),
    );
  }

  const explainFor = ({ failed }) =>
    explain(failed, 'The file could not be opened. The phone’s storage may be full.');
  return {
    importFile: oneAtATime(() => importFile().catch(explainFor(IMPORT))),
    /** Restores the first of these copies that is sound. */
    restore: oneAtATime((copies) =>
      replaceFrom(copies.map(asFile), RESTORE).catch(explainFor(RESTORE)),
    ),
    deleteAll: oneAtATime(deleteAll),
  };
}
