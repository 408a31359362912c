import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {Touchable} from '../core/Touchable';
import {styles} from './style';

export function Segmented({label, options, value, onChange, style}) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.pill, selected && styles.selected]}>
              <AppText
                center
                variant="small"
                weight={selected ? 'semibold' : 'medium'}
                tone={selected ? 'onAccent' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
