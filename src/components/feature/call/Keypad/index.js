import {useState} from 'react';
import {View} from 'react-native';
import {KEYPAD} from '../../../../utils/dialling';
import {AppText, Touchable} from '../../../common';
import {keyHeightIn, LARGEST_KEY, styles} from './style';

const ROWS = [0, 3, 6, 9].map(first => KEYPAD.slice(first, first + 3));
const SPOKEN = {'*': 'Star', '#': 'Pound'};

function Key({symbol, letters, height, onKey, onHold}) {
  const figure = {fontSize: height * 0.2 + 15, lineHeight: height * 0.25 + 15};
  return (
    <Touchable
      aria-label={SPOKEN[symbol] ?? `${symbol} ${letters}`.trim()}
      accessibilityHint={onHold && 'Hold for plus'}
      onPress={() => onKey(symbol)}
      onLongPress={onHold}
      style={[styles.key, {height}]}>
      <AppText allowFontScaling={false} weight="medium" style={figure}>
        {symbol}
      </AppText>
      {!SPOKEN[symbol] && (
        <AppText allowFontScaling={false} tone="muted" style={styles.letters}>
          {letters}
        </AppText>
      )}
    </Touchable>
  );
}

/** Its keys flatten to fit a short screen. With `takesPlus`, holding 0 types +. */
export function Keypad({onKey, takesPlus}) {
  const [height, setHeight] = useState(LARGEST_KEY);
  const typePlus = takesPlus ? () => onKey('+') : undefined;
  return (
    <View
      role="group"
      aria-label="Keypad"
      style={styles.room}
      onLayout={({nativeEvent}) =>
        setHeight(keyHeightIn(nativeEvent.layout.height))
      }>
      <View style={styles.keypad}>
        {ROWS.map((row, position) => (
          <View key={position} style={styles.row}>
            {row.map(([symbol, letters]) => (
              <Key
                key={symbol}
                symbol={symbol}
                letters={symbol === '0' && !takesPlus ? '' : letters}
                height={height}
                onKey={onKey}
                onHold={symbol === '0' ? typePlus : undefined}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
