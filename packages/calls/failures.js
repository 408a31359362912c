import {Refusal} from '#contract';

export const offline = () => new Refusal('offline', 'No connection');

export const cancelled = () => new Refusal('cancelled', 'The call has ended.');

export const noMicrophone = () =>
  new Refusal(
    'microphone',
    'Saidso cannot use the microphone. Allow it in settings and try again.',
  );
