import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { createServices } from '@/services/createServices';

registerRootComponent(createApp(createServices()));
