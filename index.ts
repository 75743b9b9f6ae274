import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createBluetooth } from '@/ble';
import { createApp, systemClock } from '@/boot/createApp';
import { SealedWebView } from '@/boot/SealedWebView';
import { phoneFiles } from '@/phone/files';

registerRootComponent(
  createApp({
    ...createBluetooth(systemClock),
    clock: systemClock,
    storage: AsyncStorage,
    files: phoneFiles,
    HtmlViewer: SealedWebView,
  }),
);
