import { practiseFromLaunch } from './practiseFromLaunch';

test('index.js coaches a whole pose on iOS', () => practiseFromLaunch('ios'));
