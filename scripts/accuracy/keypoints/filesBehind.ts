/** Every file that Node loaded for a module, its own and its packages' included. */
export function filesBehind(root: NodeJS.Module): string[] {
  const modules = new Set([root]);
  for (const { children } of modules) {
    children.forEach((child) => modules.add(child));
  }
  return [...modules].map(({ filename }) => filename).sort();
}
