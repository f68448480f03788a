// Jest takes this for the package, which crashes on import without a phone.
import { streamingMethods } from '../../studioFiles';
import { AudioStudioModule } from '../../studioModule';

export { AudioStudioModule };

/** The library's own JavaScript, over the stand-in for its native module. */
export function streamAudioData(...args) {
  const native = {
    __expo_module_name__: 'AudioStudio',
    ...AudioStudioModule,
    ...streamingMethods,
  };
  const lookUp = jest
    .spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule')
    .mockReturnValue(native);
  const library = jest.requireActual('@siteed/expo-audio-studio');
  lookUp.mockRestore();
  return library.streamAudioData(...args);
}
