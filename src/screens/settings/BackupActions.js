import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { useExport } from '../../hooks/backup/useExport';
import { useReplace } from '../../hooks/backup/useReplace';

export function BackupActions({ exportLabel = 'Export backup', exportKind, onReplaced, children }) {
  const { share, save } = useExport();
  const { importFile, deleteAll } = useReplace(onReplaced);
  return (
    <Stack gap="m">
      <Button kind={exportKind} label={exportLabel} onPress={share} />
      {save && <Button label="Save to device" onPress={save} />}
      <Button label="Import backup" onPress={importFile} />
      {children}
      <Button kind="danger" label="Delete all data" onPress={deleteAll} />
    </Stack>
  );
}
