import {request} from '../client';
import {queryKeys} from '../queryKeys';

export const accountQuery = {
  queryKey: queryKeys.account,
  queryFn: ({signal}) => request('readAccount', {signal}),
  meta: {persist: true},
};

export const devicesQuery = {
  queryKey: [...queryKeys.account, 'devices'],
  queryFn: async ({signal}) => (await request('listDevices', {signal})).devices,
};

export const requestCode = body => request('requestCode', {body});
export const verifyCode = body => request('verifyCode', {body});
export const revokeToken = () => request('signOut');
export const updateAccount = body => request('updateAccount', {body});
export const eraseAccount = () => request('eraseAccount', {timeout: 60000});
export const requestEmailCode = email =>
  request('requestEmailCode', {body: {email}});
export const confirmEmail = code => request('confirmEmail', {body: {code}});
export const removeEmail = () => request('removeEmail');
export const updateDevice = body => request('updateDevice', {body});
export const signOutOthers = () => request('signOutOthers');
