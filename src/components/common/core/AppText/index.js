import {createContext, useContext} from 'react';
import {Text} from 'react-native';
import {styles, tones, variants, weights} from './style';

const InsideText = createContext(false);

// Text that is already large needs less help from the system's text size.
const LARGEST_SCALE = {numeral: 1.2, display: 1.3, title: 1.5, heading: 1.5};

export function AppText({
  variant,
  tone,
  weight,
  center,
  heading,
  style,
  ...props
}) {
  const nested = useContext(InsideText);
  const text = (
    <Text
      {...(heading && {role: 'heading', 'aria-level': 2})}
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      style={[
        !nested && styles.root,
        variants[variant],
        tones[tone],
        weights[weight],
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
  return nested ? text : <InsideText value>{text}</InsideText>;
}
