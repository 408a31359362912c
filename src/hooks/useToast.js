import Toast from 'react-native-toast-message';

const READING_MS = 4000;
const DECIDING_MS = 10000;

export const toasts = {
  showToast: (text, {action} = {}) =>
    Toast.show({
      type: 'info',
      text1: text,
      props: {action},
      visibilityTime: action ? DECIDING_MS : READING_MS,
    }),
  showError: error =>
    Toast.show({
      type: 'error',
      text1: error.message,
      visibilityTime: 1.5 * READING_MS,
    }),
};

export const useToast = () => toasts;
