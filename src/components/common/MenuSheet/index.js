import {View} from 'react-native';
import {Icon} from '../core/Icon';
import {Row} from '../Row';
import {SheetBody} from '../SheetBody';
import {styles} from './style';

/** A list of actions, or a choice when its options say which is `selected`. */
export function MenuSheet({title, message, options, close}) {
  const isChoice = options.some(({selected}) => selected !== undefined);
  return (
    <SheetBody title={title} message={message}>
      <View
        {...(isChoice && {role: 'radiogroup', 'aria-label': title})}
        style={styles.options}>
        {options.map(({value, label, selected = false, ...row}) => (
          <Row
            key={`${value} ${label}`}
            title={label}
            {...(isChoice && {role: 'radio', 'aria-checked': selected})}
            endMark={
              isChoice && (
                <Icon
                  name={selected ? 'radiobox-marked' : 'radiobox-blank'}
                  tone={selected ? 'accent' : 'muted'}
                />
              )
            }
            onPress={() => close(value)}
            {...row}
          />
        ))}
      </View>
    </SheetBody>
  );
}
