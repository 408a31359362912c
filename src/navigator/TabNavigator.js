import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TabDock} from '../components/common/TabDock';
import {MiniPlayer} from '../components/feature/player/MiniPlayer';
import {TAB_ROUTES} from './config/routes';
import {screensOf} from './screensOf';
import {TabScene} from './TabScene';

const Tabs = createBottomTabNavigator();

const drawScene = ({children}) => <TabScene>{children}</TabScene>;
const drawDock = props => (
  <TabDock {...props}>
    <MiniPlayer />
  </TabDock>
);

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={drawDock}
      screenLayout={drawScene}
      screenOptions={{headerShown: false}}>
      {screensOf(Tabs, TAB_ROUTES)}
    </Tabs.Navigator>
  );
}
