import { PixelRatio } from 'react-native';

// A phone scales text by itself, so only the room for it is the app's to scale.
export const TEXT_SCALE = 1;
export const ROOM_SCALE = PixelRatio.getFontScale();
