import {View} from 'react-native';
import {gradients} from '../../../../constants/theme';
import {AppText, Gradient, Spinner, Touchable} from '../../../common';
import {styles} from './style';

/** `isLowest` marks the price as that of the smallest of several sizes. */
export function OfferCard({
  title,
  detail,
  price,
  isLowest,
  isMonthly,
  busy = false,
  ...props
}) {
  return (
    <Touchable aria-busy={busy} style={styles.card} {...props}>
      <Gradient horizontal colors={gradients.peach} />
      <View style={styles.words}>
        <AppText variant="heading" tone="onAccent">
          {title}
        </AppText>
        <AppText variant="caption" tone="onAccent">
          {detail}
        </AppText>
      </View>
      <View style={styles.price}>
        {busy && <Spinner tone="onAccent" />}
        {price && !busy && (
          <>
            {isLowest && (
              <AppText variant="caption" tone="onAccent">
                from
              </AppText>
            )}
            <AppText variant="lead" tone="onAccent">
              {price}
            </AppText>
            {isMonthly && (
              <AppText variant="caption" tone="onAccent">
                a month
              </AppText>
            )}
          </>
        )}
      </View>
    </Touchable>
  );
}
