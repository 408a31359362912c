import {Text} from 'react-native';
import {glyphs} from 'virtual:fonts';

/** The same font as on phones, without the 7,000 icons that no screen shows. */
export function MaterialDesignIcons({name, size, color, style, ...props}) {
  const font = {
    fontFamily: 'MaterialDesignIcons',
    fontSize: size,
    lineHeight: size,
    color,
  };
  return (
    <Text selectable={false} style={[font, style]} {...props}>
      {name in glyphs ? String.fromCodePoint(glyphs[name]) : '?'}
    </Text>
  );
}
