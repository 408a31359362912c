import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TabDock} from '../components/common/TabDock';
import {MiniPlayer} from '../components/feature/player/MiniPlayer';
import {TAB_ROUTES} from './config/routes';
import {screensOf} from './screensOf';

const Tabs = createBottomTabNavigator();

const drawDock = props => (
  <TabDock {...props}>
    <MiniPlayer />
  </TabDock>
);

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={drawDock} screenOptions={{headerShown: false}}>
      {screensOf(Tabs, TAB_ROUTES)}
    </Tabs.Navigator>
  );
}
