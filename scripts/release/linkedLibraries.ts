import { reactNative } from './run';

export interface LinkedLibrary {
  name: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

/** The packages whose native code autolinking puts into the phone projects. */
export function linkedLibraries(): LinkedLibrary[] {
  const config: { dependencies: Record<string, LinkedLibrary> } = JSON.parse(
    reactNative('config'),
  );
  return Object.values(config.dependencies);
}
