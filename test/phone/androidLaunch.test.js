import { practiseFromLaunch } from './practiseFromLaunch';

test('index.js coaches a whole pose on Android', () => practiseFromLaunch('android'));
