import type { NavigationContainerRef } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PuzzleSource } from '../puzzle-session/puzzleSource';

export type ArticleId = 'inkAndHints' | 'dayCount' | 'livingMaya' | 'keystones';
export type DocumentId = 'terms' | 'privacy' | 'credits';

export type RootStackParamList = {
  Wheel: undefined;
  /** `trecena` is 1 to 20. */
  Trecena: { trecena: number };
  Puzzle: { source: PuzzleSource };
  Solve: { source: PuzzleSource };
  Daily: undefined;
  FieldNotes: undefined;
  PuzzleGuide: { typeId: string };
  Technique: { typeId: string; techniqueKey: string };
  Article: { articleId: ArticleId };
  Shop: undefined;
  Settings: undefined;
  Language: undefined;
  Document: { documentId: DocumentId };
  Account: undefined;
};

export type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;
export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
export type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** A route's name with its parameters. */
export type Route = {
  [Name in RouteName]: { name: Name; params?: RootStackParamList[Name] };
}[RouteName];
