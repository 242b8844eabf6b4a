type Options = {service: string};

const entries = new Map<string, {username: string; password: string}>();

/** The native half of react-native-keychain, which answers `false` for a missing entry. */
export const keychain = {
  setGenericPasswordForOptions: jest.fn(
    async ({service}: Options, username: string, password: string): Promise<Options | false> => {
      entries.set(service, {username, password});
      return {service};
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({service}: Options) => entries.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: jest.fn(async ({service}: Options) => {
    entries.delete(service);
    return true;
  }),
};
