export function createSecurity() {
  const security = {
    secret: null,
    isUnreadable: false,
    isSwitcherBlank: false,
    /** `none`, or whether the finger on the sensor is the `right` or a `wrong` one. */
    finger: 'none',

    async readSecret() {
      if (security.isUnreadable) throw new Error('The keychain is locked');
      return security.secret;
    },
    writeSecret: async (secret) => void (security.secret = secret),
    hasBiometrics: async () => security.finger !== 'none',
    checkBiometrics: async () => security.finger === 'right',
    blankAppSwitcher: async (isBlank) => void (security.isSwitcherBlank = isBlank),
  };
  return security;
}
