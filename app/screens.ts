// Every screen but the first. Each is run only when it is first opened.
export { ChartScreen as Chart } from './ChartScreen';
export { ExerciseScreen as Exercise } from './ExerciseScreen';
export { KeyScreen as Key } from './KeyScreen';
export { PathScreen as Path } from './PathScreen';
export { PlaybackScreen as Playback } from './PlaybackScreen';
export { PracticeSetupScreen as Practice } from './PracticeSetupScreen';
export { ProgressScreen as Progress } from './ProgressScreen';
export { ReceiveScreen as Receive } from './ReceiveScreen';
export { ResultScreen as Result } from './ResultScreen';
export { SettingsScreen as Settings } from './SettingsScreen';
export { TreeScreen as Tree } from './TreeScreen';
