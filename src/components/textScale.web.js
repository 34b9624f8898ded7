// react-native-web sets text in pixels, which ignore the browser's font size setting.
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
export const ROOM_SCALE = TEXT_SCALE;
