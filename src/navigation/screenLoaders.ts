import type { ComponentType } from 'react';

import type { RouteName, ScreenProps } from './routes';

type ScreenLoaders = { [Name in RouteName]: () => ComponentType<ScreenProps<Name>> };

/** A screen's module is evaluated when its route first opens, not at start-up. */
export const SCREEN_LOADERS: ScreenLoaders = {
  Wheel: () => require('../screens/WheelScreen').WheelScreen,
  Trecena: () => require('../screens/TrecenaScreen').TrecenaScreen,
  Puzzle: () => require('../screens/PuzzleScreen').PuzzleScreen,
  Solve: () => require('../screens/SolveScreen').SolveScreen,
  Daily: () => require('../screens/DailyScreen').DailyScreen,
  FieldNotes: () => require('../screens/FieldNotesScreen').FieldNotesScreen,
  PuzzleGuide: () => require('../screens/PuzzleGuideScreen').PuzzleGuideScreen,
  Technique: () => require('../screens/TechniqueScreen').TechniqueScreen,
  Article: () => require('../screens/ArticleScreen').ArticleScreen,
  Shop: () => require('../screens/ShopScreen').ShopScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  Language: () => require('../screens/LanguageScreen').LanguageScreen,
  Document: () => require('../screens/DocumentScreen').DocumentScreen,
  Account: () => require('../screens/AccountScreen').AccountScreen,
};
