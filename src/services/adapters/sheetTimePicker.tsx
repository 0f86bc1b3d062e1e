import { useState, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextButton } from '../../components';
import type { TimePicker } from '../timePicker';

export interface TimeInputProps {
  /** 'HH:mm'. */
  time: string;
  onChange: (time: string) => void;
}

interface TimeRequest {
  initialTime: string;
  resolve: (time: string | null) => void;
}

interface TimeSheetProps {
  TimeInput: ComponentType<TimeInputProps>;
  request: TimeRequest;
}

/** Creates a picker that shows `TimeInput` in a bottom sheet, one request at a time. */
export function createSheetTimePicker(TimeInput: ComponentType<TimeInputProps>): TimePicker {
  let currentRequest: TimeRequest | null = null;
  const listeners = new Set<() => void>();

  function setRequest(request: TimeRequest | null): void {
    currentRequest = request;
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    async pickTime(initialTime) {
      if (currentRequest !== null) {
        return null;
      }
      const time = await new Promise<string | null>((resolve) =>
        setRequest({ initialTime, resolve }),
      );
      setRequest(null);
      return time;
    },
    Host: function TimePickerHost(): ReactElement | null {
      const request = useSyncExternalStore(subscribe, () => currentRequest);
      return request && <TimeSheet TimeInput={TimeInput} request={request} />;
    },
  };
}

/** Resolves the request only once hidden, so that the caller can show a permission prompt next. */
function TimeSheet({ TimeInput, request }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [time, setTime] = useState(request.initialTime);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  return (
    <Sheet
      isVisible={status === 'open'}
      title={t('timePicker.title')}
      onClose={() => setStatus('cancelled')}
      onHidden={() => request.resolve(status === 'confirmed' ? time : null)}
      footer={
        <>
          <Button
            label={t('done')}
            accessibilityLabel={t('done')}
            onPress={() => setStatus('confirmed')}
          />
          <TextButton
            label={t('cancel')}
            accessibilityLabel={t('cancel')}
            onPress={() => setStatus('cancelled')}
          />
        </>
      }
    >
      <TimeInput time={time} onChange={setTime} />
    </Sheet>
  );
}
