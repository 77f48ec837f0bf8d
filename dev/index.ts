import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { createApp } from '@/App';
import { registerRootComponent } from 'expo';

import { createDevServices } from './createDevServices';

registerRootComponent(createApp(createDevServices()));
