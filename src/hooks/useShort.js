import {useWindowDimensions} from 'react-native';

const USUAL_PHONE_HEIGHT = 740;

export const useShort = () => useWindowDimensions().height < USUAL_PHONE_HEIGHT;
