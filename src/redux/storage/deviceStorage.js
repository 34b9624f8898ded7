import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Only a named storage makes setMany one transaction on every platform.
export const openDeviceStorage = () => createAsyncStorage('neon-sign-workshop');
