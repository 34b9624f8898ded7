import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'workshop',
  initialState: {
    workshop: null,
    readProblem: null,
    phoneNotes: {},
    lastLengthUnit: null,
    copies: { list: [], hasFailed: false, flaw: null },
  },
  reducers: {
    workshopStored: {
      // Freezing the top stops Redux Toolkit from walking and freezing every record.
      prepare: (workshop, phoneNotes) => ({
        payload: { workshop: Object.freeze(workshop), phoneNotes },
      }),
      reducer: (state, { payload }) => void Object.assign(state, payload, { readProblem: null }),
    },
    readFailed: (state, { payload }) =>
      void Object.assign(state, { workshop: null, readProblem: payload }),
    lengthUnitUsed: (state, { payload }) => void (state.lastLengthUnit = payload),
    copiesChanged: (state, { payload }) => void Object.assign(state.copies, payload),
  },
});

export const { workshopStored, readFailed, copiesChanged, lengthUnitUsed } = slice.actions;
export const workshopReducer = slice.reducer;
