import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { createApp } from '@/boot/createApp';
import { SealedWebView } from '@/boot/SealedWebView';
import { systemClock } from '@/link/clock';

import { SimulatedBar } from './bar/simulatedBar';
import { SimulatedLink } from './bar/simulatedLink';
import { createSimulatedRadio } from './bar/simulatedRadio';
import { FrameViewer } from './FrameViewer';
import { Workbench } from './panel/Workbench';

const link = new SimulatedLink(systemClock, new SimulatedBar(systemClock));
Object.assign(globalThis, { standIn: link });

registerRootComponent(
  createApp({
    createBluetooth: () => ({ link, radio: createSimulatedRadio(link.bar) }),
    HtmlViewer: Platform.OS === 'web' ? FrameViewer : SealedWebView,
    Surround: ({ children }: PropsWithChildren) => <Workbench link={link}>{children}</Workbench>,
  }),
);
