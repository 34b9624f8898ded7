import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Scroll } from '../../components/Scroll';
import { SectionHead } from '../../components/Section';
import { Text } from '../../components/Text';
import { RadioField } from '../../components/fields/RadioField';
import { Cell, Group, Page, Stack } from '../../components/layout';
import { useCommand } from '../../hooks/useCommand';
import { saveSettings } from '../../redux/commands/workshop';
import { formatInstant } from '../../redux/rules/format/dates';
import { LENGTH_UNITS, PRESSURE_UNITS } from '../../redux/rules/records/vocabulary';
import { selectPhoneNotes, selectSettings } from '../../redux/selectors/workshop';
import { DrawerScreen } from '../shared/frames';
import { BackupActions } from './BackupActions';
import { CopyTrouble } from './CopyTrouble';

export function SettingsScreen({ navigation }) {
  const { lastExportAt } = useSelector(selectPhoneNotes);
  const settings = useSelector(selectSettings);
  const run = useCommand();
  const bind = (name) => ({
    value: settings[name],
    onChange: (value) => run(saveSettings({ [name]: value })),
  });
  return (
    <DrawerScreen title="Settings">
      <Scroll>
        <Page gap={null}>
          <Group>
            <RadioField
              label="Segment length unit"
              hint="For entering segments. Totals are always in feet."
              choices={LENGTH_UNITS}
              {...bind('segmentEntryUnit')}
            />
            <RadioField label="Pressure unit" choices={PRESSURE_UNITS} {...bind('pressureUnit')} />
          </Group>
          <SectionHead title="Your records" />
          <Stack gap="m">
            <CopyTrouble />
            <Group>
              <Cell>
                <Text>
                  {lastExportAt ? `Last export: ${formatInstant(lastExportAt)}` : 'No export yet'}
                </Text>
                <Text variant="small" tone="muted">
                  Only an export covers a lost phone. Keep one somewhere else.
                </Text>
              </Cell>
            </Group>
            <BackupActions exportKind="primary">
              <Button label="Safety copies" onPress={() => navigation.navigate('SafetyCopies')} />
            </BackupActions>
          </Stack>
        </Page>
      </Scroll>
    </DrawerScreen>
  );
}
