import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createBluetooth } from '@/ble';
import { createApp } from '@/boot/createApp';
import { SealedWebView } from '@/boot/SealedWebView';
import { systemClock } from '@/link/clock';
import { PhoneBackground } from '@/phone/background';
import { phoneFiles } from '@/phone/files';
import { createScreen } from '@/phone/screen';
import { createSounder } from '@/phone/sounder';

registerRootComponent(
  createApp({
    ...createBluetooth(systemClock),
    clock: systemClock,
    storage: AsyncStorage,
    files: phoneFiles,
    sounder: createSounder(),
    screen: createScreen(),
    background: new PhoneBackground(),
    HtmlViewer: SealedWebView,
  }),
);
