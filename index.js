import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App';
import { TapShield } from './components/tap_guard';
import { pauseWith } from './core/slices';
import { resumeSoon } from './state/pauses';

// The splash stays until the stored theme is known, so a dark start never flashes white.
preventAutoHideAsync();

pauseWith(resumeSoon);

function Root() {
    return (
        <>
            <App />
            <TapShield />
        </>
    );
}

registerRootComponent(Root);
