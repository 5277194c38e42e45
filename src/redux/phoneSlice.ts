import {createSlice} from '@reduxjs/toolkit';

export const phoneSlice = createSlice({
  name: 'phone',
  initialState: {isLaunched: false, isOnline: true, isInForeground: true},
  reducers: {
    launched: state => ({...state, isLaunched: true}),
    wentOnline: state => ({...state, isOnline: true}),
    wentOffline: state => ({...state, isOnline: false}),
    cameToForeground: state => ({...state, isInForeground: true}),
    wentToBackground: state => ({...state, isInForeground: false}),
  },
  selectors: {
    selectIsLaunched: state => state.isLaunched,
    selectIsOnline: state => state.isOnline,
    selectIsInForeground: state => state.isInForeground,
  },
});

export const {
  launched,
  wentOnline,
  wentOffline,
  cameToForeground,
  wentToBackground,
} = phoneSlice.actions;
export const {selectIsLaunched, selectIsOnline, selectIsInForeground} =
  phoneSlice.selectors;
