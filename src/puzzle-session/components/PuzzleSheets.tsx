import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, ListGroup, ListRow, RichText, Sheet } from '../../components';
import { spacing, useTheme } from '../../theme';
import { LowInkSheet } from '../../wallet/LowInkSheet';
import type { HintOffer } from '../useHintOffers';
import type { PuzzleCommands, SheetRequest } from '../usePuzzleCommands';
import { HintPrice } from './HintPrice';

interface PuzzleSheetsProps {
  request: SheetRequest | undefined;
  offers: readonly HintOffer[];
  commands: PuzzleCommands;
}

function HintMenu({ offers, commands }: Omit<PuzzleSheetsProps, 'request'>): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const { colors } = useTheme();
  return (
    <View style={styles.content}>
      <ListGroup>
        {offers.map(({ level, icon, label, accessibilityLabel, price }) => (
          <ListRow
            key={level}
            title={`**${label}**`}
            subtitle={t(`hints.descriptions.${level}`)}
            leading={<Icon icon={icon} size={28} color={colors.ink} />}
            trailing={<HintPrice price={price} />}
            accessibilityLabel={accessibilityLabel}
            accessibilityHint={t(`hints.descriptions.${level}`)}
            onPress={() => commands.requestHint(level)}
            testID={`hint-${level}`}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('hints.menuNote')}
      </AppText>
    </View>
  );
}

function UnfinishedQuestion({
  inkAtRisk,
  commands,
}: {
  inkAtRisk: number;
  commands: PuzzleCommands;
}): ReactElement {
  const { t } = useTranslation('puzzleSession');
  return (
    <View style={styles.content}>
      <RichText color="textMuted" boldColor="text" align="center">
        {t('unfinished.body', { ink: inkAtRisk })}
      </RichText>
      <View style={styles.buttons}>
        <Button
          label={t('unfinished.keepSolving')}
          accessibilityLabel={t('unfinished.keepSolving')}
          onPress={commands.closeSheet}
          testID="seal-cancel"
        />
        <Button
          label={t('unfinished.sealAnyway')}
          accessibilityLabel={t('unfinished.sealAnyway')}
          variant="secondary"
          onPress={() => commands.seal({ isConfirmed: true })}
          testID="seal-confirm"
        />
      </View>
    </View>
  );
}

/**
 * Shows the requested sheet. When one sheet leads to another, the second waits until the first has
 * left the screen: on iOS, a modal that opens while another closes can block all input.
 */
export const PuzzleSheets = memo(function PuzzleSheets({
  request,
  offers,
  commands,
}: PuzzleSheetsProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  // These keep their last request, so that a closing sheet keeps its content.
  const [ownRequest, setOwnRequest] = useState<Exclude<SheetRequest, { kind: 'lowInk' }>>();
  const [shortage, setShortage] = useState<Extract<SheetRequest, { kind: 'lowInk' }>>();
  if (request?.kind === 'lowInk') {
    if (request !== shortage) setShortage(request);
  } else if (request && request !== ownRequest) {
    setOwnRequest(request);
  }

  const isOwnSheetVisible = request !== undefined && request === ownRequest;
  return (
    <>
      {ownRequest && (
        <Sheet
          isVisible={isOwnSheetVisible}
          onClose={commands.closeSheet}
          onHidden={() => setOwnRequest(undefined)}
          title={t(ownRequest.kind === 'hintMenu' ? 'hints.menuTitle' : 'unfinished.title')}
          testID={ownRequest.kind === 'hintMenu' ? 'hint-sheet' : 'unfinished-sheet'}
        >
          {/* A second tap while the sheet slides away must not charge again. */}
          <View pointerEvents={isOwnSheetVisible ? 'auto' : 'none'}>
            {ownRequest.kind === 'hintMenu' ? (
              <HintMenu offers={offers} commands={commands} />
            ) : (
              <UnfinishedQuestion inkAtRisk={ownRequest.inkAtRisk} commands={commands} />
            )}
          </View>
        </Sheet>
      )}
      {shortage && (
        <LowInkSheet
          isVisible={request === shortage && !ownRequest}
          action={shortage.action}
          requiredInk={shortage.requiredInk}
          onClose={commands.closeSheet}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  buttons: { gap: spacing.sm },
});
