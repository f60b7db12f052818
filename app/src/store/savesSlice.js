import { createSlice } from '@reduxjs/toolkit';

/** Why a slice is not being saved, by its name: 'unread', 'damaged', 'newer' or 'unsaved'. */
const slice = createSlice({
  name: 'saves',
  initialState: {},
  reducers: {
    saveProblemChanged(problems, { payload: { name, problem } }) {
      if (problem) problems[name] = problem;
      else delete problems[name];
    },
  },
});

export default slice.reducer;
export const { saveProblemChanged } = slice.actions;
export const selectSaveProblem = (state) => state.saves.library ?? Object.values(state.saves)[0];
