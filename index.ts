import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createBluetooth } from '@/ble';
import { createApp } from '@/boot/createApp';
import { SealedWebView } from '@/boot/SealedWebView';

registerRootComponent(createApp({ createBluetooth, HtmlViewer: SealedWebView }));
