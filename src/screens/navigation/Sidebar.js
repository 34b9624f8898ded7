import { DrawerContentScrollView } from '@react-navigation/drawer';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Padded, Spread } from '../../components/layout';
import { radius, space } from '../../components/theme';
import { formatCount } from '../../redux/rules/format/numbers';
import { counted } from '../../redux/rules/format/text';
import { selectStatusCount } from '../../redux/selectors/projectList';
import { selectOpenLeakCount } from '../../redux/selectors/service';

const Entry = styled(Touchable)`
  min-height: 52px;
  padding: ${space('s')} ${space('m')};
  flex-direction: row;
  align-items: center;
  gap: ${space('m')};
  border-radius: ${radius('m')};
  background-color: ${({ theme, $on }) => ($on ? theme.colors.accentSoft : 'transparent')};
`;

const Words = styled(Spread)`
  flex: 1;
`;

export function Sidebar({ state, navigation }) {
  const activeCount = useSelector((root) => selectStatusCount(root, 'active'));
  const leakCount = useSelector(selectOpenLeakCount);
  const entries = {
    Projects: { label: 'Projects', icon: 'sign', count: `${formatCount(activeCount)} active` },
    Tubes: { label: 'Tube Library', icon: 'tube' },
    Hardware: { label: 'Hardware', icon: 'bolt' },
    ServiceLog: {
      label: 'Service Log',
      icon: 'gauge',
      count: counted(leakCount, 'open leak'),
      tone: leakCount > 0 ? 'warning' : 'muted',
    },
    Settings: { label: 'Settings', icon: 'sliders' },
  };

  function open(name) {
    navigation.navigate(name);
    navigation.closeDrawer();
  }

  return (
    <DrawerContentScrollView>
      <Padded>
        <Text variant="heading">Neon Sign Workshop</Text>
      </Padded>
      {state.routes.map(({ name }, index) => {
        const { label, icon, count, tone } = entries[name];
        const isOn = index === state.index;
        return (
          <Entry
            key={name}
            aria-label={count ? `${label}, ${count}` : label}
            aria-current={isOn && 'page'}
            $on={isOn}
            onPress={() => open(name)}
          >
            <Icon name={icon} tone={isOn ? 'accent' : 'muted'} />
            <Words>
              <Text variant={isOn ? 'strong' : 'body'} tone={isOn ? 'accent' : 'text'}>
                {label}
              </Text>
              {count && <Chip label={count} tone={tone} />}
            </Words>
          </Entry>
        );
      })}
    </DrawerContentScrollView>
  );
}
