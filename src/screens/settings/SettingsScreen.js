import { useSelector } from 'react-redux';
import { Scroll } from '../../components/Screen';
import { SectionHead } from '../../components/Section';
import { Text } from '../../components/Text';
import { RadioField } from '../../components/fields/RadioField';
import { Padded } from '../../components/layout';
import { useCommand } from '../../hooks/useCommand';
import { saveSettings } from '../../redux/commands/workshop';
import { LENGTH_UNITS, PRESSURE_UNITS } from '../../redux/rules/records/vocabulary';
import { selectSettings } from '../../redux/selectors/workshop';
import { DrawerScreen } from '../shared/frames';
import { BackupActions } from './BackupActions';

export function SettingsScreen() {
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
          <Text>
            Records live only on this phone. Export is the backup: keep a copy somewhere else.
          </Text>
          <BackupActions exportKind="primary" />
        </Padded>
      </Scroll>
    </DrawerScreen>
  );
}
