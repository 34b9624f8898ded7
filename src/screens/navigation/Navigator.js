import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'styled-components/native';
import { PickerScreen } from '../shared/forms/PickerScreen';
import { HardwareDetailScreen } from '../hardware/HardwareDetailScreen';
import { HardwareFormScreen } from '../hardware/HardwareFormScreen';
import { HardwareLinkScreen } from '../projects/HardwareLinkScreen';
import { HardwareListScreen } from '../hardware/HardwareListScreen';
import { ProjectDetailScreen } from '../projects/detail/ProjectDetailScreen';
import { ProjectFormScreen } from '../projects/form/ProjectFormScreen';
import { ProjectListScreen } from '../projects/ProjectListScreen';
import { SegmentFormScreen } from '../projects/segments/SegmentFormScreen';
import { ServiceFormScreen } from '../service/ServiceFormScreen';
import { ServiceLogScreen } from '../service/ServiceLogScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TubeDetailScreen } from '../tubes/TubeDetailScreen';
import { TubeFormScreen } from '../tubes/TubeFormScreen';
import { TubeListScreen } from '../tubes/TubeListScreen';
import { Sidebar } from './Sidebar';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

const renderSidebar = (props) => <Sidebar {...props} />;

function Home() {
  const { colors } = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={renderSidebar}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 292 },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
      }}
    >
      <Drawer.Screen name="Projects" component={ProjectListScreen} />
      <Drawer.Screen name="Tubes" component={TubeListScreen} />
      <Drawer.Screen name="Hardware" component={HardwareListScreen} />
      <Drawer.Screen name="ServiceLog" component={ServiceLogScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

// Forms sit in a stack above the drawer, since the discard guard cannot see a drawer switch.
export function Navigator() {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="SegmentForm" component={SegmentFormScreen} />
        <Stack.Screen name="TubeDetail" component={TubeDetailScreen} />
        <Stack.Screen name="TubeForm" component={TubeFormScreen} />
        <Stack.Screen name="HardwareDetail" component={HardwareDetailScreen} />
        <Stack.Screen name="HardwareForm" component={HardwareFormScreen} />
        <Stack.Screen name="HardwareLink" component={HardwareLinkScreen} />
        <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
        <Stack.Screen name="Picker" component={PickerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
