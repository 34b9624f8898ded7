import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/List';
import { Text } from '../../../components/Text';
import { hardwareDetails, powerMismatch } from '../../../redux/rules/trade/library';
import { joinParts } from '../../../redux/rules/format/text';

export const Mismatch = ({ message }) =>
  message && (
    <Text variant="label" tone="warning">
      {message}
    </Text>
  );

export function LinkRow({ link, project }) {
  const navigation = useNavigation();
  const { projectId, hardwareId, hardware, quantity } = link;
  return (
    <ListRow
      title={hardware.name}
      details={[joinParts(`Quantity ${quantity}`, hardwareDetails(hardware))]}
      onPress={() => navigation.navigate('HardwareLink', { projectId, hardwareId })}
    >
      <Mismatch message={powerMismatch(hardware, project)} />
    </ListRow>
  );
}
