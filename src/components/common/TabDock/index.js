import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {Gradient} from '../core/Gradient';
import {Icon} from '../core/Icon';
import {Touchable} from '../core/Touchable';
import {styles} from './style';

function Tab({title, icon, selected, onPress}) {
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.circle}>
        {selected && <Gradient />}
        <Icon name={icon} size={20} tone={selected ? 'onAccent' : 'muted'} />
      </View>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.4}
        weight={selected ? 'semibold' : 'regular'}
        tone={selected ? 'highlight' : 'muted'}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** The tab bar, with `children` tucked in above it. */
export function TabDock({state, descriptors, navigation, insets, children}) {
  function open({key, name}) {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View style={styles.dock}>
      <View style={styles.slot}>{children}</View>
      <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
        <View role="tablist" aria-label="Main" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              {...descriptors[route.key].options}
              selected={index === state.index}
              onPress={() => open(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
