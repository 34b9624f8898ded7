import { createSlice } from '@reduxjs/toolkit';

// Freezing the top stops Redux Toolkit from walking and freezing every record.
const shallowFrozen = (workshop) => ({ payload: Object.freeze(workshop) });

const slice = createSlice({
  name: 'workshop',
  initialState: { workshop: null, readProblem: null },
  reducers: {
    workshopStored: {
      prepare: shallowFrozen,
      reducer: (state, { payload }) => ({ workshop: payload, readProblem: null }),
    },
    readFailed: (state, { payload }) => ({ workshop: null, readProblem: payload }),
  },
});

export const { workshopStored, readFailed } = slice.actions;
export const workshopReducer = slice.reducer;
