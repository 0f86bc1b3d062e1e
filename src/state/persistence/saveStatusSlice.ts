import { createSlice } from '@reduxjs/toolkit';

export const saveStatusSlice = createSlice({
  name: 'saveStatus',
  initialState: { hasWriteFailed: false, unreadableRecordCount: 0 },
  reducers: {
    writeFailed(status) {
      status.hasWriteFailed = true;
    },
    writeRecovered(status) {
      status.hasWriteFailed = false;
    },
    unreadableRecordsAcknowledged(status) {
      status.unreadableRecordCount = 0;
    },
  },
  selectors: {
    selectHasWriteFailed: (status) => status.hasWriteFailed,
    selectUnreadableRecordCount: (status) => status.unreadableRecordCount,
  },
});

export const { writeFailed, writeRecovered, unreadableRecordsAcknowledged } =
  saveStatusSlice.actions;
export const { selectHasWriteFailed, selectUnreadableRecordCount } = saveStatusSlice.selectors;
