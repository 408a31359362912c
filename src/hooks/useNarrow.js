import {useWindowDimensions} from 'react-native';

const USUAL_PHONE_WIDTH = 360;

/** Whether a line holds less than usual, on a small phone or with large text. */
export function useNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < USUAL_PHONE_WIDTH;
}
