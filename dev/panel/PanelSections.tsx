import dayjs from 'dayjs';
import { useReducer, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { PIECES } from '../../src/puzzles/content';
import { MINUTE_MS } from '../../src/services/timeUnits';
import type { DevCommands } from '../devCommands';
import type { DevEnvironment } from '../devEnvironment';
import { SimulatorButton } from '../store/SimulatorButton';
import { toggleApiCondition, toggleWriteFailure, isApiConditionOn, API_CONDITIONS } from './faults';

const CLOCK_STEPS = {
  '−1 day': -1440,
  '+6 min': 6,
  '+1 hour': 60,
  '+1 day': 1440,
  '+30 days': 43_200,
};
const INK_AMOUNTS = [0, 2, 10, 20];

interface PanelSectionsProps {
  environment: DevEnvironment;
  commands: DevCommands;
  onClose: () => void;
}

export function PanelSections({
  environment,
  commands,
  onClose,
}: PanelSectionsProps): ReactElement {
  const { services, fakeApi, devStore, options } = environment;
  const [dayText, setDayText] = useState('0');
  // The clock and the switches are mutable objects, so a change must request a render.
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const dayNumber = Math.min(Number.parseInt(dayText, 10) || 0, PIECES.length);

  function renderButton(
    label: string,
    runCommand: () => unknown,
    onDone: () => void = requestRender,
  ): ReactElement {
    const handlePress = (): void => {
      runCommand();
      onDone();
    };
    return <SimulatorButton key={label} label={label} onPress={handlePress} />;
  }

  return (
    <>
      <Section title="Wheel (dayIndex 0 to 259)">
        <TextInput
          aria-label="dayIndex"
          inputMode="numeric"
          value={dayText}
          onChangeText={(text) => setDayText(text.replace(/\D/g, ''))}
          style={styles.input}
        />
        {renderButton(
          'Open day',
          () => commands.openDay(Math.min(dayNumber, PIECES.length - 1)),
          onClose,
        )}
        {renderButton('Solve up to day', () => commands.solveDays(dayNumber), onClose)}
        {renderButton('Open Acts III and IV', commands.openAllActs, onClose)}
      </Section>
      <Section title={`Clock: ${dayjs(services.clock.getNow()).format('YYYY-MM-DD HH:mm')}`}>
        {Object.entries(CLOCK_STEPS).map(([label, minutes]) =>
          renderButton(label, () => commands.advanceClock(minutes * MINUTE_MS)),
        )}
      </Section>
      <Section title="Inkwell">
        {INK_AMOUNTS.map((ink) => renderButton(`${ink} Ink`, () => commands.setInk(ink), onClose))}
      </Section>
      <Section
        title={fakeApi ? 'Fake API (sign-in codes go to the console)' : `Server: ${options.apiUrl}`}
      >
        {fakeApi &&
          API_CONDITIONS.map((condition) =>
            renderButton(
              `${condition}: ${isApiConditionOn(fakeApi, condition) ? 'on' : 'off'}`,
              () => toggleApiCondition(fakeApi, condition),
            ),
          )}
      </Section>
      <Section title="Store and ads">
        <View style={styles.fill}>
          <devStore.Controls />
        </View>
      </Section>
      <Section title="Storage">
        {renderButton(`Failing writes: ${services.storage.areWritesFailing ? 'on' : 'off'}`, () =>
          toggleWriteFailure(services.storage),
        )}
        {renderButton('Clear the save', commands.clearSave, onClose)}
      </Section>
    </>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 6, fontSize: 14, fontWeight: '700', color: '#1B1E26' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fill: { flex: 1 },
  input: {
    width: 64,
    minHeight: 44,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: '#7A8194',
    borderRadius: 10,
    fontSize: 16,
    color: '#1B1E26',
  },
});
