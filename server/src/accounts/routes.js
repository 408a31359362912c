export const accountRoutes = ({signIn, profile, erasure, devices}) => ({
  requestCode: ({body, ip}) => signIn.requestCode({...body, ip}),

  async verifyCode({body}) {
    const {userId, token} = await signIn.verifyCode(body);
    return {token, ...(await profile.read(userId))};
  },

  readAccount: ({userId}) => profile.read(userId),
  updateAccount: ({userId, body}) => profile.update(userId, body),
  eraseAccount: ({userId}) => erasure.erase(userId),

  requestEmailCode: ({userId, body, ip}) =>
    profile.requestEmailCode({userId, email: body.email, ip}),
  confirmEmail: ({userId, body}) => profile.confirmEmail(userId, body.code),
  removeEmail: ({userId}) => profile.update(userId, {email: null}),

  listDevices: async request => ({devices: await devices.list(request)}),
  updateDevice: ({deviceId, body}) => devices.update(deviceId, body),
  signOut: devices.revoke,
  signOutOthers: devices.revokeOthers,
});
