import { screen } from '@testing-library/react-native';

import {
    chooseCipher,
    control,
    expectText,
    freshInstallForEachTest,
    launch,
    press,
    type,
} from '../support/app_driver';

freshInstallForEachTest();
beforeEach(() => launch());

test('the picture steps through the text in both modes, and folds away', async () => {
    await type('Input', 'Hi, you');
    expectText('H moves 3 places on in the alphabet, to K.');
    await press('button', 'Next letter');
    await press('radio', 'Decrypt');
    expectText('I moves 3 places back in the alphabet, to F.');
    await press('button', 'On 10 letters');
    expectText('5 of 5');
    expect(control('button', 'Next letter')).toBeDisabled();
    await press('button', 'Hide how it works');
    expect(screen.queryByText('5 of 5')).toBeNull();
});

test('a bad key shows its message in place of the picture', async () => {
    await chooseCipher('Vigenère');
    expectText('Type a message to follow its letters through the cipher.');
    await type('Input', 'abc');
    await type('Keyword', 'K3Y');
    expectText('No picture. Keyword must be letters only.');
});

test('Coincidence charts the periods, with the column values a tap away', async () => {
    await press('tab', 'Analysis');
    await type('Text to analyse', 'ABABABAB');
    await press('radio', 'Coincidence');
    expect(screen.getByLabelText(/^Mean index by period: 1, 0\.429; 2, 1\.000; /)).toBeOnTheScreen();
    expect(screen.queryByText(/1\.000\s+1\.000/)).toBeNull();
    await press('button', 'Show column values');
    expectText(/^Period 2( \(best\))?\s1\.000\s+1\.000$/);
});
