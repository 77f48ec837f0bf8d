import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { createApp } from '@/App';

import { createDevServices } from './createDevServices';

registerRootComponent(createApp(createDevServices()));
