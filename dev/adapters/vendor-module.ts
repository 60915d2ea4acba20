/** Imports a module that `copyVendorFiles` has put in the public directory. */
export function importVendorModule<Module>(fileName: string): Promise<Module> {
  const url = `/vendor/${fileName}`;
  return import(/* @metro-ignore */ url);
}
