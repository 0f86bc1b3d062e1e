import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { icons } from '../../art/icons';
import type { PuzzleView } from '../../boards/boardProps';
import type { Guidance } from '../guidance';
import type { PlayableLayer } from '../playableLayer';
import type { PuzzleSource } from '../puzzleSource';
import { HINT_LEVELS } from '../session';
import { useAnnouncement } from '../useAnnouncement';
import type { HintOffer } from '../useHintOffers';
import type { PuzzleCommands } from '../usePuzzleCommands';
import { WrongEntriesCard, WrongSealCard } from './ErrorCards';
import { ExplainCard } from './ExplainCard';
import { LessonCard } from './LessonCard';
import { NoticeCard } from './NoticeCard';

interface GuidanceCardProps {
  guidance: Guidance;
  source: PuzzleSource;
  layer: PlayableLayer;
  view: PuzzleView;
  offers: readonly HintOffer[];
  commands: PuzzleCommands;
}

function RevealAnnouncement(): null {
  const { t } = useTranslation('puzzleSession');
  useAnnouncement(t('hints.revealed'));
  return null;
}

export function GuidanceCard({
  guidance,
  source,
  layer,
  view,
  offers,
  commands,
}: GuidanceCardProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  switch (guidance.kind) {
    case 'look':
      return (
        <NoticeCard icon={icons.hintLook} text={t('hints.look')} onClose={commands.closeCard} />
      );
    case 'readyToSeal':
      return <NoticeCard icon={icons.seal} text={t('hints.ready')} onClose={commands.closeCard} />;
    case 'explain':
      return (
        <ExplainCard
          typeId={layer.typeId}
          view={view}
          step={guidance.step}
          pageIndex={guidance.pageIndex}
          revealOffer={offers[HINT_LEVELS.indexOf('reveal')]}
          commands={commands}
        />
      );
    case 'reveal':
      return <RevealAnnouncement key={guidance.cells.join()} />;
    case 'wrongEntries':
      return <WrongEntriesCard cellCount={guidance.cellCount} commands={commands} />;
    case 'wrongSeal':
      return (
        <WrongSealCard
          key={guidance.wrongSeal.sealedAt}
          typeId={layer.typeId}
          wrongSeal={guidance.wrongSeal}
          cellCount={guidance.cellCount}
          commands={commands}
        />
      );
    case 'lesson':
      return <LessonCard source={source} layer={layer} guidance={guidance} />;
  }
}
