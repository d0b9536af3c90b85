import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App';

// The splash stays until the stored theme is known, so a dark start never flashes white.
preventAutoHideAsync();

registerRootComponent(App);
