import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { createApp } from '@/boot/createApp';
import { SealedWebView } from '@/boot/SealedWebView';
import { systemClock } from '@/link/clock';
import { phoneFiles } from '@/phone/files';
import { createScreen } from '@/phone/screen';
import { createSounder } from '@/phone/sounder';

import { SimulatedBar } from './bar/simulatedBar';
import { SimulatedLink } from './bar/simulatedLink';
import { createSimulatedRadio } from './bar/simulatedRadio';
import { FrameViewer } from './FrameViewer';
import { Workbench } from './panel/Workbench';
import { browserFiles } from './phone/browserFiles';
import { ignoreInterruptedPlay } from './phone/ignoreInterruptedPlay';
import { PhoneSection } from './phone/PhoneSection';
import { SimulatedBackground } from './phone/simulatedBackground';
import { separateStorage } from './separateStorage';

const inBrowser = Platform.OS === 'web';
const link = new SimulatedLink(systemClock, new SimulatedBar(systemClock));
// On a phone too: Android's real service needs the Bluetooth permission, which is never asked for here.
const background = new SimulatedBackground(systemClock);
Object.assign(globalThis, { standIn: link, standInBackground: background });
if (inBrowser) ignoreInterruptedPlay();

registerRootComponent(
  createApp({
    link,
    radio: createSimulatedRadio(link.bar),
    clock: systemClock,
    storage: inBrowser ? AsyncStorage : separateStorage(AsyncStorage),
    files: inBrowser ? browserFiles : phoneFiles,
    sounder: createSounder(),
    screen: createScreen(),
    background,
    HtmlViewer: inBrowser ? FrameViewer : SealedWebView,
    Surround: ({ children }: PropsWithChildren) => (
      <Workbench link={link} phoneSection={<PhoneSection background={background} />}>
        {children}
      </Workbench>
    ),
  }),
);
