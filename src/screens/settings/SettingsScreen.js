import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Scroll } from '../../components/Screen';
import { SectionHead } from '../../components/Section';
import { Text } from '../../components/Text';
import { RadioField } from '../../components/fields/RadioField';
import { Padded } from '../../components/layout';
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
        <SectionHead title="Units" />
        <Padded $gap="l">
          <RadioField
            label="Segment length unit"
            hint="For entering segments. Totals are always in feet."
            choices={LENGTH_UNITS}
            {...bind('segmentEntryUnit')}
          />
          <RadioField label="Pressure unit" choices={PRESSURE_UNITS} {...bind('pressureUnit')} />
        </Padded>
        <SectionHead title="Your records" />
        <Padded $gap="l">
          <CopyTrouble />
          <Text>Only an export covers a lost phone. Keep one somewhere else.</Text>
          <Text variant="small" tone="muted">
            {lastExportAt ? `Last export: ${formatInstant(lastExportAt)}` : 'No export yet'}
          </Text>
          <BackupActions exportKind="primary">
            <Button label="Safety copies" onPress={() => navigation.navigate('SafetyCopies')} />
          </BackupActions>
        </Padded>
      </Scroll>
    </DrawerScreen>
  );
}
