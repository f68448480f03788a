import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type StackRoutes = {
  Tabs: undefined;
  Lesson: undefined;
  LessonResult: undefined;
  Playback: undefined;
  Tree: { char: string | null };
};

/** The screens in the tabs get these too, and reach the stack through them. */
export type ScreenProps<Name extends keyof StackRoutes = 'Tabs'> =
  NativeStackScreenProps<StackRoutes, Name>;
