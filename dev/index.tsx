import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { createApp } from '@/boot/createApp';
import { SealedWebView } from '@/boot/SealedWebView';
import { systemClock } from '@/link/clock';
import { phoneFiles } from '@/phone/files';

import { SimulatedBar } from './bar/simulatedBar';
import { SimulatedLink } from './bar/simulatedLink';
import { createSimulatedRadio } from './bar/simulatedRadio';
import { FrameViewer } from './FrameViewer';
import { Workbench } from './panel/Workbench';
import { browserFiles } from './phone/browserFiles';
import { separateStorage } from './separateStorage';

const inBrowser = Platform.OS === 'web';
const link = new SimulatedLink(systemClock, new SimulatedBar(systemClock));
Object.assign(globalThis, { standIn: link });

registerRootComponent(
  createApp({
    link,
    radio: createSimulatedRadio(link.bar),
    clock: systemClock,
    storage: inBrowser ? AsyncStorage : separateStorage(AsyncStorage),
    files: inBrowser ? browserFiles : phoneFiles,
    HtmlViewer: inBrowser ? FrameViewer : SealedWebView,
    Surround: ({ children }: PropsWithChildren) => <Workbench link={link}>{children}</Workbench>,
  }),
);
