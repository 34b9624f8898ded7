import { getPathFromState, getStateFromPath } from '@react-navigation/native';

// Ids go in the query, where any text is safe.
const config = {
  initialRouteName: 'Home',
  screens: {
    Home: {
      screens: {
        Projects: '',
        Tubes: 'tubes',
        Hardware: 'hardware',
        ServiceLog: 'service',
        Settings: 'settings',
      },
    },
    ProjectDetail: 'project',
    ProjectForm: 'project/edit',
    SegmentForm: 'project/segment',
    BuildSheet: 'project/sheet',
    Reorder: 'project/reorder',
    HardwareLink: 'project/hardware',
    TubeDetail: 'tubes/item',
    TubeForm: 'tubes/edit',
    HardwareDetail: 'hardware/item',
    HardwareForm: 'hardware/edit',
    ServiceForm: 'service/entry',
    SafetyCopies: 'settings/copies',
  },
};

/** A project's own screens open over its page. */
function routesFor(route) {
  const id = route.params?.projectId;
  return [
    ...(id ? [{ name: 'ProjectDetail', params: { id } }] : []),
    { ...route, params: route.params ?? {} },
  ];
}

export const linking = {
  prefixes: [],
  config,
  // A picker has the address of the screen beneath, since a reload would lose what it picks for.
  getPathFromState(state, options) {
    const isPicking = state.routes[state.index]?.name === 'Picker';
    return getPathFromState(isPicking ? { ...state, index: state.index - 1 } : state, options);
  },
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    return state && { routes: state.routes.flatMap(routesFor) };
  },
};
