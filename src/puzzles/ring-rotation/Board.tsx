import { useMemo, useState, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { listCellTargets } from '../../boards/canvas/cellTargets';
import { tapValueCell } from '../../boards/input/valueMoves';
import { applyPlacements } from '../../engine/boardChecks';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { formatPlainMessage } from '../formatMessage';
import { usePuzzleText } from '../usePuzzleText';
import { DiscStone, RingBand, RingMarks, SpokeRod } from './Disc';
import { countMarks, getStopName, listSpokes, STOPS, type RingGivens } from './givens';
import { createLayout, getRingRadius } from './layout';
import { INSPECTION_COLORS, InspectionDots, StopPlate } from './StopPlate';
import { findTarget, getDragPlacement, getTargetRing, getTargetSpoke } from './touchTargets';

export function Board(board: BoardProps<RingGivens>): ReactElement {
  const { typeId, givens, values, pencilMarks, completedClues, highlights, input } = board;
  const { rings, spokes } = givens;
  const { getText } = usePuzzleText(typeId);
  const layout = useMemo(() => createLayout(givens), [givens]);
  const [dragPath, setDragPath] = useState<readonly number[]>();
  const [selectedSlots, setSelectedSlots] = useState<readonly number[]>([]);
  const selectedRing = input?.selection.target;
  const dragPlacement = dragPath && getDragPlacement(values, dragPath);
  const stops = dragPlacement ? applyPlacements(values, [dragPlacement]) : values;
  const inspectedSlots = highlights.evidenceClues?.length
    ? highlights.evidenceClues
    : selectedSlots;

  function toggleSpoke(slot: number): void {
    setSelectedSlots(
      selectedSlots.includes(slot)
        ? selectedSlots.filter((other) => other !== slot)
        : [...selectedSlots, slot].slice(-INSPECTION_COLORS.length),
    );
  }

  function tapTarget(target: number): void {
    const ring = getTargetRing(target);
    const slot = getTargetSpoke(target);
    if (ring !== undefined) tapValueCell(board, ring);
    else if (slot !== undefined && spokes[slot] !== null) toggleSpoke(slot);
  }

  function finishDrag(path: readonly number[]): void {
    const placement = getDragPlacement(values, path);
    if (placement && placement.value !== values[placement.cell])
      input?.makeMove({ placements: [placement] });
  }

  function getOutlineColor(ring: number): string | undefined {
    if (highlights.errorCells?.includes(ring)) return boardColors.error;
    if (highlights.regionCells?.includes(ring)) return boardColors.evidence;
    return ring === (dragPlacement?.cell ?? selectedRing) ? boardColors.entry : undefined;
  }

  const getCellLabel = (ring: number): Message => ({
    key: values[ring] === EMPTY ? 'labels.unsetRing' : 'labels.ring',
    params: { ring: ring + 1, stop: values[ring] === EMPTY ? '' : getStopName(values[ring]) },
  });

  function getClueLabel(slot: number): Message {
    const ringTexts = rings.map((pattern, ring) => {
      const markingStops = STOPS.filter((stop) => countMarks(pattern, stop, slot) > 0);
      return formatPlainMessage(getText, {
        key: markingStops.length > 0 ? 'labels.markingStops' : 'labels.noMarkingStop',
        params: { ring: ring + 1, stops: markingStops.map(getStopName) },
      });
    });
    return {
      key: 'labels.spoke',
      params: { spoke: slot + 1, total: spokes[slot] ?? 0, rings: ringTexts.join(' ') },
    };
  }

  const getBand = (ring: number): { ring: number; radius: number; width: number } => ({
    ring,
    radius: getRingRadius(layout, ring),
    width: layout.ringWidth,
  });
  return (
    <BoardCanvas
      {...{ board, layout, getClueLabel }}
      hidesLessonFade
      hidesQuestionMarks
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{
        onTap: tapTarget,
        onDragChange: setDragPath,
        onDragEnd: finishDrag,
        findTarget: (point) => findTarget(layout, point),
      }}
      selectedFrame={selectedRing === undefined ? undefined : layout.plateFrames[selectedRing]}
    >
      <DiscStone layout={layout} />
      {rings.map((_, ring) => (
        <RingBand key={ring} {...getBand(ring)} outlineColor={getOutlineColor(ring)} />
      ))}
      {listSpokes(givens).map((spoke) => (
        <SpokeRod
          key={spoke.slot}
          {...spoke}
          isCompleted={completedClues.has(spoke.slot)}
          accentColor={INSPECTION_COLORS[inspectedSlots.indexOf(spoke.slot)]}
        />
      ))}
      {rings.map((pattern, ring) => (
        <RingMarks key={ring} {...getBand(ring)} pattern={pattern} stop={stops[ring]} />
      ))}
      {rings.map((_, ring) => (
        <StopPlate
          key={ring}
          ring={ring}
          frame={layout.plateFrames[ring]}
          stopRowFrame={layout.cellFrames[ring]}
          currentStop={stops[ring]}
          crossedStops={pencilMarks[ring]}
        />
      ))}
      {inspectedSlots.map((slot, row) => (
        <InspectionDots key={slot} {...{ rings, layout, slot, row }} />
      ))}
    </BoardCanvas>
  );
}
