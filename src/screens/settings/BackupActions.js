import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { useBackup } from '../../hooks/backup/useBackup';

export function BackupActions({ exportLabel = 'Export backup', exportKind, onReplaced }) {
  const { exportFile, importFile, deleteAll } = useBackup(onReplaced);
  return (
    <Stack $gap="m">
      <Button kind={exportKind} label={exportLabel} onPress={exportFile} />
      <Button label="Import backup" onPress={importFile} />
      <Button kind="danger" label="Delete all data" onPress={deleteAll} />
    </Stack>
  );
}
