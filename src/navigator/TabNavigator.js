import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TabDock} from '../components/common/TabDock';
import {MiniPlayer} from '../components/feature/player/MiniPlayer';
import {useShort} from '../hooks/useShort';
import {ROUTES} from './config/routeNames';
import {TAB_ROUTES} from './config/routes';
import {screensOf} from './screensOf';
import {TabScene} from './TabScene';

const Tabs = createBottomTabNavigator();

const drawScene = ({children}) => <TabScene>{children}</TabScene>;
const drawDock = props => <Dock {...props} />;

function Dock(props) {
  const {routeNames, index} = props.state;
  const keypadNeedsRoom = useShort() && routeNames[index] === ROUTES.Dialer;
  return <TabDock {...props}>{!keypadNeedsRoom && <MiniPlayer />}</TabDock>;
}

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
