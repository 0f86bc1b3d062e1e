import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { pieceSolved } from '../puzzle-session/actions';
import type { LocalDate } from '../state/localDate';
import {
  dailyMonthSchema,
  findDailyRecord,
  getMonthKey,
  isDailySolved,
  type DailyAssignment,
  type DailyRecords,
} from './dailyRecords';

export const dailyRecordsSchema = dailyMonthSchema;

const initialState: DailyRecords = {};

export const dailyRecordsSlice = createSlice({
  name: 'dailyRecords',
  initialState,
  reducers: {
    dailyAssigned(records, action: PayloadAction<DailyAssignment & { date: LocalDate }>) {
      const { date, typeId, tier, variantId } = action.payload;
      if (isDailySolved(records, date)) return;
      const monthKey = getMonthKey(date);
      records[monthKey] ??= {};
      records[monthKey][date] = { typeId, tier, variantId, isSolved: false };
    },
  },
  extraReducers: (builder) => {
    builder.addCase(pieceSolved, (records, { payload: { source } }) => {
      const record = source.kind === 'daily' && findDailyRecord(records, source.date);
      if (record) record.isSolved = true;
    });
  },
});

export const { dailyAssigned } = dailyRecordsSlice.actions;
