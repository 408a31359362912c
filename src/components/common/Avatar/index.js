import {View} from 'react-native';
import {firstCharacters} from '#contract';
import {AppText} from '../core/AppText';
import {Gradient} from '../core/Gradient';
import {Icon} from '../core/Icon';
import {styles} from './style';

const initialsOf = name =>
  name
    .split(/\s+/)
    .filter(word => /^\p{L}/u.test(word))
    .slice(0, 2)
    .map(word => firstCharacters(word, 1).toUpperCase())
    .join('');

export function Avatar({name, icon, size = 44, brand, style}) {
  const initials = name ? initialsOf(name) : '';
  const tone = brand ? 'onAccent' : 'highlight';
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size}, style]}>
      {brand && <Gradient />}
      {initials ? (
        <AppText
          allowFontScaling={false}
          tone={tone}
          weight="semibold"
          style={{fontSize: size * 0.34, lineHeight: size * 0.5}}>
          {initials}
        </AppText>
      ) : (
        <Icon
          name={icon ?? 'account'}
          size={Math.round(size / 2)}
          tone={tone}
        />
      )}
    </View>
  );
}
