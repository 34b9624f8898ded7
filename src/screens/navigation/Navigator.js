import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer, useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'styled-components/native';
import { useFeedback } from '../../components/Feedback';
import { changedUnderFinger } from '../../components/taps/strayTouches';
import { PickerScreen } from '../shared/forms/PickerScreen';
import { HardwareDetailScreen } from '../hardware/HardwareDetailScreen';
import { HardwareFormScreen } from '../hardware/HardwareFormScreen';
import { HardwareLinkScreen } from '../projects/HardwareLinkScreen';
import { HardwareListScreen } from '../hardware/HardwareListScreen';
import { ProjectDetailScreen } from '../projects/detail/ProjectDetailScreen';
import { ProjectFormScreen } from '../projects/form/ProjectFormScreen';
import { ProjectListScreen } from '../projects/list/ProjectListScreen';
import { BuildSheetScreen } from '../projects/BuildSheetScreen';
import { ReorderScreen } from '../projects/segments/ReorderScreen';
import { SegmentFormScreen } from '../projects/segments/SegmentFormScreen';
import { ServiceFormScreen } from '../service/ServiceFormScreen';
import { ServiceLogScreen } from '../service/ServiceLogScreen';
import { SafetyCopiesScreen } from '../settings/SafetyCopiesScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TubeDetailScreen } from '../tubes/TubeDetailScreen';
import { TubeFormScreen } from '../tubes/TubeFormScreen';
import { TubeListScreen } from '../tubes/TubeListScreen';
import { Sidebar } from './Sidebar';
import { linking } from './linking';
import { STACK_PROPS } from './stackProps';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

const renderSidebar = (props) => <Sidebar {...props} />;

/** The sidebar's other screens are unmounted, so they keep no stale filter and cost a save nothing. */
function WhileChosen({ route, children }) {
  return useNavigationState(({ routes, index }) => routes[index].key === route.key) && children;
}

const layOutEntry = (props) => <WhileChosen {...props} />;

function Home() {
  const { colors } = useTheme();
  return (
    <Drawer.Navigator
      backBehavior="history"
      screenLayout={layOutEntry}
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

const STACKED = {
  Home,
  ProjectDetail: ProjectDetailScreen,
  ProjectForm: ProjectFormScreen,
  SegmentForm: SegmentFormScreen,
  TubeDetail: TubeDetailScreen,
  TubeForm: TubeFormScreen,
  HardwareDetail: HardwareDetailScreen,
  HardwareForm: HardwareFormScreen,
  HardwareLink: HardwareLinkScreen,
  ServiceForm: ServiceFormScreen,
  SafetyCopies: SafetyCopiesScreen,
  BuildSheet: BuildSheetScreen,
  Picker: PickerScreen,
  Reorder: ReorderScreen,
};

// Forms sit in a stack above the drawer, since the discard guard cannot see a drawer switch.
export function Navigator({ initialState }) {
  const { colors, isDark } = useTheme();
  const { cancelQuestions } = useFeedback();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  function onMoved() {
    changedUnderFinger();
    // A browser's Back button works under a dialog, which must not outlive its screen.
    cancelQuestions();
  }

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      linking={linking}
      documentTitle={{ enabled: false }}
      onStateChange={onMoved}
    >
      <Stack.Navigator {...STACK_PROPS}>
        {Object.entries(STACKED).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
