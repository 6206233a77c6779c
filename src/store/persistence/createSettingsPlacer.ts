import type { Settings } from '../slices/settings';
import { changePage, newPage } from './format';
import { settingAddress } from './pageKeys';
import type { SavedData } from './readSavedData';

/** Places a setting only when it changes, so that no default replaces one that is unread. */
export function createSettingsPlacer({ pages, isListed }: SavedData, initial: Settings) {
  let placed = initial;
  return (settings: Settings): void => {
    const names = Object.keys(settings) as (keyof Settings)[];
    for (const setting of names.filter((name) => settings[name] !== placed[name])) {
      const address = settingAddress(setting, isListed);
      const page = pages.settings.find(({ name }) => name === address.name);
      const records = [{ [setting]: settings[setting] }];
      if (page) {
        changePage(page, { records });
      } else {
        pages.settings.push(newPage(address, records));
      }
    }
    placed = settings;
  };
}
