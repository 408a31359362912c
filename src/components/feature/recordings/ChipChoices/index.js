import {View} from 'react-native';
import {Chip} from '../../../common';
import {styles} from './style';

/** Chips that switch on and off: each choice is `{label, checked, onPress}`. */
export function ChipChoices({label, choices}) {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {choices.map(({checked, ...chip}) => (
        <Chip
          key={chip.label}
          role="checkbox"
          aria-checked={checked}
          selected={checked}
          icon={checked ? 'check' : undefined}
          {...chip}
        />
      ))}
    </View>
  );
}
