export interface Package {
  name: string;
  folder: string;
}

/** The innermost package that holds the file, or nothing for a file of our own. */
export function packageOf(file: string): Package | undefined {
  const [folder, name] = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file) ?? [];
  return folder && name ? { name, folder } : undefined;
}
