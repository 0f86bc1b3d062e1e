import type { PuzzleView } from '../../boards/boardProps';
import { Board } from './Board';
import { DayStrip } from './DayStrip';
import type { PathGivens } from './givens';
import { HintDiagram } from './HintDiagram';

export const view: PuzzleView<PathGivens> = { Board, Controls: DayStrip, HintDiagram };
