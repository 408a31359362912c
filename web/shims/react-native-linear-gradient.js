import {View} from 'react-native';

const side = (from, to, [back, forward]) =>
  from === to ? '' : from < to ? forward : back;

/** Draws gradients that run from one side or corner to the opposite one. */
export default function LinearGradient({colors, locations, start, end, style}) {
  const vertical = side(start.y, end.y, ['top', 'bottom']);
  const horizontal = side(start.x, end.x, ['left', 'right']);
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(to ${vertical} ${horizontal}, ${stops})`;
  return <View style={[style, {backgroundImage}]} />;
}
