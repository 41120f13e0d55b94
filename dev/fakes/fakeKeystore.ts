import type { Keystore } from '../../src/services/DeviceServices';

export function createFakeKeystore(): Keystore {
  let storedSecret: string | null = null;
  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}
