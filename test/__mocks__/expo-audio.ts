// Jest takes this for the package, which crashes on import without a phone.
export const setAudioModeAsync = jest.fn(async () => undefined);
