import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../components/theme.js';
import { IS_WEB } from '../components/useDomEvent.js';
import { getPathFromState, getStateFromPath } from './addresses.js';
import { CanvasScreen } from './CanvasScreen.js';
import { ProjectListScreen } from './ProjectListScreen.js';
import { NewProjectScreen, ProjectSetupScreen } from './ProjectSetupScreen.js';
import { ReportExportScreen } from './ReportExportScreen.js';
import { ResultsScreen } from './ResultsScreen.js';
import { SyncSettingsScreen } from './SyncSettingsScreen.js';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
const LINKING = { enabled: IS_WEB, prefixes: [], getStateFromPath, getPathFromState };
const WINDOW_TITLE = { formatter: (options) => [options?.title, 'Lotwire'].filter(Boolean).join(' · ') };

export const Navigator = () => (
  <NavigationContainer theme={THEME} linking={LINKING} documentTitle={WINDOW_TITLE}>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Projects" component={ProjectListScreen} />
      <Stack.Screen name="New" component={NewProjectScreen} options={{ title: 'Project Setup' }} />
      {/* On iOS, a pan to the right would otherwise be taken for Back. */}
      <Stack.Screen name="Canvas" component={CanvasScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Setup" component={ProjectSetupScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Export" component={ReportExportScreen} />
      <Stack.Screen name="Sync" component={SyncSettingsScreen} options={{ title: 'Sync Settings' }} />
    </Stack.Navigator>
  </NavigationContainer>
);
