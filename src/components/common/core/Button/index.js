import {View} from 'react-native';
import {gradients} from '../../../../constants/theme';
import {AppText} from '../AppText';
import {Gradient} from '../Gradient';
import {Icon} from '../Icon';
import {Spinner} from '../Spinner';
import {Touchable} from '../Touchable';
import {styles} from './style';

const LABELS = {
  main: {variant: 'lead', tone: 'onAccent'},
  quiet: {variant: 'strong', tone: 'text'},
  danger: {variant: 'strong', tone: 'onAccent'},
  link: {variant: 'small', tone: 'highlight'},
};

export function Button({
  label,
  kind = 'main',
  icon,
  busy = false,
  disabled,
  style,
  ...props
}) {
  const {variant, tone} = LABELS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...props}>
      {kind === 'main' && (
        <View style={styles.gloss}>
          <Gradient horizontal colors={gradients.gloss} />
        </View>
      )}
      {busy && <Spinner tone={tone} />}
      {icon && !busy && <Icon name={icon} size={22} tone={tone} />}
      <AppText
        center
        variant={variant}
        tone={tone}
        weight="semibold"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
