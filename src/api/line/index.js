import {request} from '../client';

export const claimLine = () => request('claimLine');
export const setLineState = state => request('setLineState', {body: {state}});
export const startForwardingTest = () => request('startForwardingTest');
export const readForwardingTest = ({signal}) =>
  request('readForwardingTest', {signal});
