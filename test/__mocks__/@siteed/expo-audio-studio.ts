// Jest takes this for the package, which crashes on import without a phone.
export { AudioStudioModule } from '../../studioModule';
