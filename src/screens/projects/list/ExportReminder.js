import { useSelector } from 'react-redux';
import { IconButton, LinkButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Fill, Row } from '../../../components/layout';
import { useExport } from '../../../hooks/backup/useExport';
import { useCommand } from '../../../hooks/useCommand';
import { putOffExportReminder } from '../../../redux/commands/backup';
import { isExportOverdue } from '../../../redux/rules/backup/export';
import { selectPhoneNotes } from '../../../redux/selectors/workshop';

export function ExportReminder({ today }) {
  const isDue = useSelector((state) => isExportOverdue(selectPhoneNotes(state), today));
  const { share } = useExport();
  const run = useCommand();
  if (!isDue) return null;
  return (
    <Row>
      <Fill>
        <Text variant="small" tone="muted">
          No export for over 30 days
        </Text>
      </Fill>
      <LinkButton label="Export" onPress={share} />
      <IconButton
        label="Put off for 30 days"
        icon="close"
        tone="muted"
        onPress={() => run(putOffExportReminder())}
      />
    </Row>
  );
}
