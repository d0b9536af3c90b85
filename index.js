import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { unstable_IdlePriority as IDLE, unstable_scheduleCallback as schedule } from 'scheduler';

import App from './App';
import { TapShield } from './components/tap_guard';
import { pauseWith } from './core/slices';

// The splash stays until the stored theme is known, so a dark start never flashes white.
preventAutoHideAsync();

// React's own queue resumes a long job once no touch or drawing waits. A timer would sleep until the next frame.
pauseWith((resume) => schedule(IDLE, resume));

function Root() {
    return (
        <>
            <App />
            <TapShield />
        </>
    );
}

registerRootComponent(Root);
