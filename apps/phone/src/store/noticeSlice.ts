import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A short message at the foot of the screen. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as string | null,
  reducers: { showNotice: (_state, { payload }: PayloadAction<string | null>) => payload },
});

export const { showNotice } = noticeSlice.actions;
