// Only a named storage makes setMany one transaction on every platform.
export { createAsyncStorage as openDeviceStorage } from '@react-native-async-storage/async-storage';
